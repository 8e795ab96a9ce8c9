export { default as CampaignDialog } from "./CampaignDialog";
export { default as DeleteGuestButton } from "./DeleteGuestButton";
export { default as GuestBadges } from "./GuestBadges";
export { default as GuestDetails } from "./GuestDetails";
export { default as GuestFilters } from "./GuestFilters";
export { default as GuestNotes } from "./GuestNotes";
export { default as KnownGuest } from "./KnownGuest";
export { detailsIn, MarkIcons, MarkLine } from "./GuestMarks";
