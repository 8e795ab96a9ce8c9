export { default as VenueFields } from "./VenueFields";
