export { default as OptionalNumberField } from "./OptionalNumberField";
export { default as SpecialDays } from "./SpecialDays";
export { default as VenueFields } from "./VenueFields";
