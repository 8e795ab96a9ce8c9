import { z } from "zod";
import { SOURCES } from "../attribution.js";
import { LIMITS } from "../limits.js";
import { SETTLED_STATUS, STATUSES } from "../status.js";
import {
	choiceField,
	durationField,
	flagField,
	idField,
	idListField,
	instantField,
	lineField,
	moneyField,
	optionalLineField,
	optionalNoteField,
	partySizeField,
	wholeNumberField,
} from "./fields.js";

export const NEEDS_NAME_OR_PHONE = "Enter a name or a phone number.";

/** A walk-in stands at the door, so nobody needs to find the booking by name. */
export const needsNameOrPhone = ({ source, seatNow }) => source !== "walkin" && !seatNow;

const tableIds = idListField(LIMITS.activeTables).min(1, "Choose a table.");
/** Seated parties to finish first, in the same transaction. */
const finishIds = idListField(LIMITS.activeTables).optional();
const version = z.int("The version is a whole number.");
export const headCountField = wholeNumberField(0, LIMITS.partySize, "The head count");
const arrivedSize = headCountField.nullable().optional();

export const bookingInputs = {
	guestName: optionalLineField,
	phone: optionalLineField,
	partySize: partySizeField,
	source: choiceField(SOURCES),
	partnerId: idField.nullable().optional(),
	partnerRef: optionalLineField,
	note: optionalNoteField,
	wishes: optionalNoteField,
};

export const bookingCreateSchema = z.object({
	...bookingInputs,
	id: idField.optional(),
	tableIds,
	startAt: instantField.nullable().optional(),
	endAt: instantField.nullable().optional(),
	durationMin: durationField.optional(),
	seatNow: flagField.optional(),
	againOf: idField.optional(),
	finishIds,
});

export const bookingEditSchema = z
	.object({
		...bookingInputs,
		tableIds,
		startAt: instantField,
		endAt: instantField,
		arrivedSize,
		billAmount: moneyField.nullable(),
		finishIds,
		version,
	})
	.partial();

export const statusChangeSchema = z.object({
	status: choiceField(STATUSES),
	arrivedSize,
	version: version.optional(),
});

export const advanceSchema = z
	.object({
		status: choiceField(STATUSES),
		partnerId: idField.optional(),
		tableIds: tableIds.optional(),
		finishIds,
		version: version.optional(),
	})
	.refine(({ status, tableIds }) => status === "seated" || !tableIds, {
		path: ["tableIds"],
		error: "Tables can be chosen here only when seating.",
	});

export const unseatSchema = z.object({ tableIds: tableIds.optional() }).nullish();

export const seenSchema = z.object({ version: version.optional() }).nullish();

export const declineSchema = z.object({
	requests: z
		.array(
			z.object({ id: idField, version: version.optional() }),
			"Give the requests as a list of {id, version}.",
		)
		.min(1, "Choose a request.")
		.max(LIMITS.inboxRequests, `Choose at most ${LIMITS.inboxRequests} requests.`),
});

export const swapSchema = z.object({
	withId: idField,
	version: version.optional(),
	withVersion: version.optional(),
});

export const settleSchema = z
	.object({
		outcome: choiceField(Object.keys(SETTLED_STATUS)),
		arrivedSize: wholeNumberField(1, LIMITS.partySize, "The head count").nullable().optional(),
	})
	.refine(({ outcome, arrivedSize }) => outcome === "came" || !arrivedSize, {
		path: ["arrivedSize"],
		error: "Only a party that came has a head count.",
	});

export const reopenSchema = z.object({ status: choiceField(["confirmed", "seated"]), finishIds });

export const waitEntrySchema = z.object({
	id: idField.optional(),
	guestName: lineField(),
	phone: optionalLineField,
	partySize: partySizeField,
	wantedAt: instantField.nullable().optional(),
	source: bookingInputs.source.default("walkin"),
	partnerId: bookingInputs.partnerId,
	partnerRef: bookingInputs.partnerRef,
});

export const waitSeatSchema = z.object({
	tableIds,
	reservationId: idField,
	endAt: instantField.optional(),
	finishIds,
});

export const onlineRequestSchema = z.object({
	guestName: lineField("Enter your name."),
	phone: lineField("Enter your phone number."),
	partySize: partySizeField,
	startAt: instantField,
	note: optionalNoteField,
	adConsent: flagField.optional(),
});
