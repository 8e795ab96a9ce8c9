// Every stored field of a booking. Lists, replies, the log, erasure and reports all follow this table.
//   type       text, number, flag, instant, ids or json
//   shown      who gets it in a reply: "staff", "manager" or nobody
//   logged     what the activity log keeps of a change: its "value", only its "name", or nothing
//   personal   blanked when the guest is deleted, in the log too
//   counted    read for a partner's count and file
//   corrected  can be put right after the booking is closed
const TRAITS = ["shown", "logged", "personal", "counted", "corrected"];

function field(type, ...answers) {
	if (answers.length !== TRAITS.length) throw new Error(`A booking's field must say: ${TRAITS.join(", ")}`);
	return { type, ...Object.fromEntries(TRAITS.map((trait, at) => [trait, answers[at]])) };
}

const [YES, NO] = [true, false];

// prettier-ignore
export const BOOKING_FIELDS = {
	//                  type       shown    logged   personal counted corrected
	id:           field("text",    "staff", NO,      NO,      YES,    NO),
	venueId:      field("text",    "staff", NO,      NO,      NO,     NO),
	guestId:      field("text",    "staff", NO,      YES,     NO,     NO),
	guestName:    field("text",    "staff", "value", YES,     YES,    NO),
	nameFromCard: field("flag",    "staff", NO,      YES,     NO,     NO),
	phone:        field("text",    "staff", "value", YES,     NO,     NO),
	contactPhone: field("text",    "staff", "name",  NO,      NO,     NO),
	guestDeleted: field("flag",    "staff", NO,      NO,      YES,    NO),
	partySize:    field("number",  "staff", "value", NO,      YES,    NO),
	arrivedSize:  field("number",  "staff", "value", NO,      YES,    YES),
	startAt:      field("instant", "staff", "value", NO,      YES,    NO),
	endAt:        field("instant", "staff", "value", NO,      YES,    NO),
	bookedAt:     field("instant", "staff", NO,      NO,      YES,    NO),
	serviceDate:  field("text",    "staff", NO,      NO,      YES,    NO),
	tableIds:     field("ids",     "staff", "value", NO,      YES,    NO),
	source:       field("text",    "staff", "value", NO,      YES,    YES),
	partnerId:    field("text",    "staff", "value", NO,      YES,    YES),
	partnerRef:   field("text",    "staff", "value", NO,      YES,    YES),
	status:       field("text",    "staff", "value", NO,      YES,    NO),
	replacedBy:   field("text",    "staff", "value", NO,      YES,    NO),
	billAmount:   field("number",  "manager", "value", NO,    YES,    YES),
	note:         field("text",    "staff", "value", YES,     NO,     NO),
	wishes:       field("text",    "staff", "value", YES,     NO,     NO),
	seenAt:       field("instant", "staff", NO,      NO,      NO,     NO),
	seatedAt:     field("instant", "staff", NO,      NO,      NO,     NO),
	seatedFrom:   field("text",    "staff", NO,      NO,      NO,     NO),
	closedAt:     field("instant", "staff", NO,      NO,      NO,     NO),
	createdBy:    field("text",    "staff", NO,      NO,      YES,    NO),
	createdAt:    field("instant", "staff", NO,      NO,      YES,    NO),
	updatedAt:    field("instant", "staff", NO,      NO,      NO,     NO),
	version:      field("number",  "staff", NO,      NO,      NO,     NO),
	beforeSeat:   field("json",    NO,      NO,      NO,      NO,     NO),
	heldFromCard: field("flag",    NO,      NO,      NO,      NO,     NO),
	adConsent:    field("flag",    NO,      NO,      YES,     NO,     NO),
	requestHash:  field("text",    NO,      NO,      YES,     NO,     NO),
	pageHash:     field("text",    NO,      NO,      YES,     NO,     NO),
	networkMark:  field("text",    NO,      NO,      YES,     NO,     NO),
	searchKey:    field("text",    NO,      NO,      YES,     NO,     NO),
};

export const bookingFieldsWhere = (test) =>
	Object.keys(BOOKING_FIELDS).filter((name) => test(BOOKING_FIELDS[name]));

/** These fields, each with no value. */
export const blankFields = (names) =>
	Object.fromEntries(names.map((name) => [name, BOOKING_FIELDS[name].type === "flag" ? false : null]));

/** Sent by a guest from the booking page, whatever its source has since been corrected to. */
export const isOnlineRequest = ({ createdBy }) => createdBy === null;
