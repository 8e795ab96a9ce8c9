import { describeAction, describeChanges } from "../utils/describeChanges";

const venueData = { venue: { currency: "JPY", timezone: "Europe/Berlin" } };
const euros = (from, to) => ({ from, to, currency: "EUR" });
const read = (entry) => [
	describeAction({ staffId: "1", ...entry }, () => "Mia"),
	...describeChanges(entry, venueData),
];
const terms = (action, changes) => read({ entity: "terms", subject: "Astoria", action, changes });

test("terms read with their partner, date and money", () => {
	const from = { from: null, to: "2027-03-01" };
	expect(terms("create", { from, perBooking: euros(null, 0), percent: { from: null, to: 7.5 } })).toEqual([
		"Mia added terms for Astoria",
		"From: 1 Mar 2027",
		"Share of the bill: 7.5%",
	]);
	expect(terms("edit", { from, perCover: euros(250, 300) }).slice(1)).toEqual([
		"From: 1 Mar 2027",
		"Per cover: €2.50 → €3.00",
	]);
	expect(terms("delete", { from: { from: "2027-03-01", to: null }, perCover: euros(300, null) })).toEqual([
		"Mia removed terms for Astoria",
		"From: 1 Mar 2027",
		"Per cover: €3.00",
	]);
});

test("a bill reads as money, and a replacement shows no id", () => {
	const changes = { billAmount: euros(8000, 123_450), replacedBy: { from: null, to: "an-id" } };
	expect(read({ entity: "reservation", action: "edit", changes }).slice(1)).toEqual([
		"Bill: €80.00 → €1,234.50",
		"Replaced: no → yes",
	]);
});

test("a guest's details read as old and new, or as erased", () => {
	const lines = (action, changes) => read({ entity: "guest", action, changes }).slice(1);
	const changes = {
		phones: { from: [], to: ["+493023125001", "+493023125002"] },
		listStatus: { from: "none", to: "black" },
		name: { to: "Ben" },
		email: {},
	};
	expect(lines("edit", changes)).toEqual([
		"Phones: none → +49 30 23125001, +49 30 23125002",
		"List: Neither → Blacklist",
		"Name: erased → Ben",
		"E-mail address changed",
	]);
	const removed = { noteKind: { from: "allergy", to: null }, note: { from: "Nuts", to: null } };
	expect(lines("removeNote", removed)).toEqual(["Kind: Allergy", "Note: Nuts"]);
	expect(lines("removeNote", { noteKind: {}, note: {} })).toEqual([]);
});

test("a merge shows no id, and consent reads as one change", () => {
	const card = (action, changes) => read({ entity: "guest", subject: "Ada", action, changes });
	expect(card("merge", { otherId: { from: null, to: "an-id" } })).toEqual([
		"Mia merged another card into the card of Ada",
	]);
	expect(card("edit", { adConsent: {}, consentAt: {}, consentBy: {} })).toHaveLength(2);
	expect(read({ entity: "reservation", action: "rehome", changes: {} })).toEqual([
		"Mia moved a booking to the merged card",
	]);
});
