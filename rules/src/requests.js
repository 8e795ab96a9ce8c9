// Where an online request stands with staff.
import { isOnlineRequest } from "./bookingFields.js";

/** Nobody has opened it since its guest sent, changed or cancelled it. */
export const isUnseen = (booking) => isOnlineRequest(booking) && booking.seenAt === null;

export const isUnanswered = (booking) => isOnlineRequest(booking) && booking.status === "pending";
