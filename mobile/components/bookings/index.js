export { default as ActivityRow } from "./ActivityRow";
export { AffectedDialog } from "./AffectedBookings";
export { default as BookingBadges } from "./BookingBadges";
export { default as BookingRow } from "./BookingRow";
export { default as PartySizeField } from "./PartySizeField";
export { default as PhoneField } from "./PhoneField";
export { default as StatusBadge } from "./StatusBadge";
export { default as TableChooser } from "./TableChooser";
export { default as TableDialog } from "./TableDialog";
