import { WEEKDAYS } from "@reservation-book/rules";
import { blockFormSchema, restOfDayFields } from "../utils/blocks";
import { describeAction, describeChanges } from "../utils/describeChanges";

const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, ["18:00", "02:00"]]));
const venue = { timezone: "Europe/Berlin", hours };
const now = Date.parse("2027-03-05T19:10+01:00");
const tableIds = ["01a2eb72-236a-741d-99c2-ed5e6711f982"];

function endOf(typed) {
	const form = { tableIds, reason: "", ...restOfDayFields(now, venue), ...typed };
	const { data, error } = blockFormSchema(venue, now).safeParse(form);
	return data?.endAt ?? `${error.issues[0].path}: ${error.issues[0].message}`;
}

test.each([
	[{}, "2027-03-06T01:00:00.000Z"],
	[{ endTime: "2200" }, "2027-03-05T21:00:00.000Z"],
	[{ endTime: "24:00" }, "2027-03-05T23:00:00.000Z"],
	[{ endDate: "2027-04-30", endTime: "2400" }, "2027-04-30T22:00:00.000Z"],
	[{ endTime: "18:00" }, "endTime: The block must end after it starts."],
	[{ endDate: "2027-03-01" }, "endDate: The block must end after it starts."],
	[{ startTime: "12:00", endTime: "13:00" }, "endTime: This time has passed."],
	[{ endTime: "late" }, "endTime: Enter a time like 19:30."],
	[{ startTime: "" }, "startTime: Enter a time like 19:30."],
])("a block from Friday 19:10, given %j, ends %s", (typed, expected) => {
	expect(endOf(typed)).toBe(expected);
});

test("the log names a lifted block's hall and times", () => {
	const activeTables = ["T1", "T2"].map((label) => ({ id: label, label, hallId: "hall" }));
	const changes = {
		tableIds: { from: ["T1", "T2"], to: null },
		startAt: { from: "2027-03-05T18:00:00.000Z", to: null },
	};
	const entry = { staffId: "1", entity: "block", action: "delete", changes };
	const venueData = { venue, activeTables, halls: [{ id: "hall", name: "Terrace" }] };
	expect([describeAction(entry, () => "Mia"), ...describeChanges(entry, venueData)]).toEqual([
		"Mia lifted a block",
		"Terrace",
		"Start: 5 Mar 2027, 19:00",
	]);
});
