import { LIMITS } from "@reservation-book/rules";
import { invalid, Refusal } from "../base/refusals.js";

const MOST_BYTES = `${LIMITS.fileBytes / 2 ** 20} MB`;
const MOST_ROWS = `${LIMITS.fileRows.toLocaleString("en")} rows`;

const pastLimit = (limit) => new Refusal(413, "too_large", `${limit} Split it into smaller files.`);

export const tooLarge = () => pastLimit(`A file may be at most ${MOST_BYTES}.`);

export const tooLargeUnpacked = () =>
	pastLimit(`A file may be at most ${MOST_BYTES} and ${MOST_ROWS}, and this one is larger once unpacked.`);

export const tooManyRows = () => pastLimit(`A file may have at most ${MOST_ROWS}.`);

export const noTable = (why) => invalid("file", `This file is not a table. ${why}`);

/** A refusal that the sender settles by setting `field`. It carries how far the file was understood. */
export const question = (field, message, reading) =>
	new Refusal(422, "invalid", message, { fields: { [field]: message }, reading });
