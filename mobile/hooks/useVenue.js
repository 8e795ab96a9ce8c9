import { createContext, useContext } from "react";

export const VenueContext = createContext(null);

/** The signed-in staff member's venue, with its halls, tables, partners and tags. */
export const useVenue = () => useContext(VenueContext);
