import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, forbidden, invalid } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();
const THIRD_PHONE = "+493023125003";

async function withCard() {
	const place = await openRestaurant(server);
	const booking = await place.book(ADA);
	return { ...place, booking, url: `/guests/${booking.guestId}` };
}

test("a hostess adds a guest, and a retry adds no second one", async () => {
	const { hostess, list, book } = await openRestaurant(server);
	const guest = {
		id: newId(),
		name: "Ada",
		phone: "030 23125001",
		email: " Ada@Example.com",
		adConsent: true,
	};
	const replies = await Promise.all([hostess.post("/guests", guest), hostess.post("/guests", guest)]);
	assert.deepEqual(countStatuses(replies), { 200: 1, 201: 1 });
	const [card, ...others] = await list("/guests");
	assert.deepEqual(others, []);
	assertHas(card, {
		phone: ADA.phone,
		email: "ada@example.com",
		consentBy: "staff",
		consentAt: berlin("12:00"),
	});
	for (const again of [{ name: "Other" }, { id: undefined }]) {
		const refusal = await conflict(hostess.post("/guests", { ...guest, ...again }), "duplicate");
		assert.equal(refusal.guestId, guest.id);
	}
	assert.equal((await book(ADA)).guestId, guest.id);
});

test("a new card needs a phone of its own, and a manager to put it on a list", async () => {
	const { hostess, manager, addPartner } = await openRestaurant(server);
	await addPartner("Astoria", { phones: [BEN.phone] });
	await invalid(hostess.post("/guests", { name: "Ada" }), "phone");
	await invalid(hostess.post("/guests", { phones: [" "] }), "phones");
	await invalid(hostess.post("/guests", { phone: ADA.phone, email: "ada" }), "email");
	await conflict(hostess.post("/guests", { phone: BEN.phone }), "duplicate");
	const banned = { phone: ADA.phone, listStatus: "black", listReason: "Rude" };
	await forbidden(hostess.post("/guests", banned));
	assertHas(await ok(manager.post("/guests", banned)), banned);
});

test("two people's tags are both kept, and a tag deleted meanwhile blocks nothing", async () => {
	const { url, hostess, manager } = await withCard();
	const tags = [];
	for (const name of ["A", "B", "C"])
		tags.push((await ok(manager.post("/tags", { name, color: "#000" }))).id);
	const [a, b, gone] = tags;
	await ok(manager.delete(`/tags/${gone}`));
	await Promise.all([
		ok(hostess.patch(url, { addTagIds: [a, gone] })),
		ok(manager.patch(url, { addTagIds: [b] })),
	]);
	assertHas(await ok(hostess.get(url)), { tagIds: [a, b] });
	assertHas(await ok(hostess.patch(url, { removeTagIds: [a, gone] })), { tagIds: [b] });
	assertHas(await ok(hostess.patch(url, { tagIds: [a, gone] })), { tagIds: [a] });
	await invalid(hostess.patch(url, { tagIds: [newId()] }), "tagIds");
});

test("an edit from an older copy keeps a colleague's change of phones", async () => {
	const { url, hostess, manager } = await withCard();
	await ok(manager.patch(url, { phones: [BEN.phone] }));
	const edit = { phonesBefore: [ADA.phone], phones: [ADA.phone, THIRD_PHONE] };
	assertHas(await ok(hostess.patch(url, edit)), { phones: [THIRD_PHONE, BEN.phone] });
});

test("a hostess cannot lift a ban by way of a phone", async () => {
	const { url, booking, hostess, manager, edit, list } = await withCard();
	await ok(manager.patch(url, { listStatus: "black" }));
	await forbidden(hostess.patch(url, { phone: BEN.phone }));
	await forbidden(hostess.patch(url, { phones: [BEN.phone] }));
	await edit(booking, { phone: THIRD_PHONE });
	assertHas((await list("/guests?phone=03023125001"))[0], { listStatus: "black" });
	await ok(hostess.patch(url, { phones: [BEN.phone, ADA.phone] }));
	await forbidden(hostess.patch(url, { phones: [BEN.phone] }));
	assertHas(await ok(manager.patch(url, { phones: [BEN.phone] })), { phones: [BEN.phone] });
});

test("a switch of list clears the reason, unless a new one comes with it", async () => {
	const { url, manager } = await withCard();
	await ok(manager.patch(url, { listStatus: "white", listReason: "Friend" }));
	assertHas(await ok(manager.patch(url, { listStatus: "white" })), { listReason: "Friend" });
	assertHas(await ok(manager.patch(url, { listStatus: "black" })), { listReason: null });
	assertHas(await ok(manager.patch(url, { listStatus: "white", listReason: "Paid" })), {
		listReason: "Paid",
	});
});

test("a birthday needs no year, and an e-mail address can be cleared", async () => {
	const { url, hostess } = await withCard();
	for (const birthday of ["--03-14", "--02-29", "--12-31", null])
		assertHas(await ok(hostess.patch(url, { birthday })), { birthday });
	for (const birthday of ["--02-30", "--3-14", "03-14"])
		await invalid(hostess.patch(url, { birthday }), "birthday");
	await ok(hostess.patch(url, { email: "ada@example.com" }));
	assertHas(await ok(hostess.patch(url, { email: "" })), { email: null });
});
