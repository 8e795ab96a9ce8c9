import assert from "node:assert/strict";
import { test } from "node:test";
import { hire, ok, signIn, TEST_VENUE } from "./support/client.js";
import { assertHas, conflict, forbidden, pluck, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const urlOf = async (member) => `/staff/${(await ok(member.get("/me"))).staff.id}`;
const inviteTo = (manager, email, role = "hostess") =>
	ok(manager.post("/invites", { email, name: "New Hire", role }));
const accept = (person, { id }) => person.post(`/invites/${id}/accept`);
const gone = (pending) => refused(pending, 404, "not_found");

test("an invited person sees the invite and joins with its name and role", async () => {
	const { manager, venue, emailOf, list } = await openRestaurant(server);
	const invite = await inviteTo(manager, emailOf("owner").toUpperCase(), "owner");
	const [owner, stranger] = [
		await signIn(server, emailOf("owner")),
		await signIn(server, emailOf("stranger")),
	];
	assertHas((await ok(owner.get("/me"))).invites[0], { id: invite.id, venueName: venue.name });
	await forbidden(owner.get("/halls"));
	await gone(accept(stranger, invite));
	assertHas(await ok(accept(owner, invite)), {
		name: "New Hire",
		role: "owner",
		venueId: venue.id,
		active: true,
	});
	assert.deepEqual(await list("/invites", owner), []);
	await conflict(
		manager.post("/invites", { email: emailOf("owner"), name: "Again", role: "hostess" }),
		"duplicate",
	);
});

test("an invite ends after 7 days, when withdrawn, or when replaced", async () => {
	const { manager, emailOf, travelTo } = await openRestaurant(server);
	const person = await signIn(server, emailOf("slow"));
	const withdrawn = await inviteTo(manager, emailOf("slow"));
	await ok(manager.delete(`/invites/${withdrawn.id}`));
	await gone(accept(person, withdrawn));
	const [replaced, latest] = [
		await inviteTo(manager, emailOf("slow"), "owner"),
		await inviteTo(manager, emailOf("slow")),
	];
	await gone(accept(person, replaced));
	await travelTo("2027-03-11 11:59");
	assert.deepEqual(pluck((await ok(person.get("/me"))).invites, "id"), [latest.id]);
	await travelTo("2027-03-11 12:00");
	await gone(accept(person, latest));
});

test("an account is active in one venue at most", async () => {
	const [first, second] = [await openRestaurant(server), await openRestaurant(server)];
	const [email, url] = [first.emailOf("hostess"), await urlOf(first.hostess)];
	const invite = await inviteTo(second.manager, email);
	await conflict(accept(first.hostess, invite), "in_use");
	await conflict(first.hostess.post("/venue", TEST_VENUE), "duplicate");
	await ok(first.manager.patch(url, { active: false }));
	await ok(accept(await signIn(server, email), invite));
	await conflict(first.manager.patch(url, { active: true }), "in_use");
});

test("a change of role holds from the next request", async () => {
	const { manager, hostess } = await openRestaurant(server);
	const url = await urlOf(hostess);
	await ok(manager.patch(url, { role: "manager" }));
	await ok(hostess.get("/activity"));
	await ok(manager.patch(url, { role: "hostess" }));
	await forbidden(hostess.get("/activity"));
});

test("deactivating someone ends their tokens and their invites, and keeps their history", async () => {
	const { manager, emailOf, book, list } = await openRestaurant(server);
	const leaver = await hire(server, manager, { email: emailOf("leaver"), role: "manager" });
	const url = await urlOf(leaver);
	const { createdBy } = await book({}, leaver);
	const invite = await inviteTo(leaver, emailOf("friend"), "owner");
	await ok(manager.patch(url, { active: false }));

	await refused(leaver.get("/me"), 401, "unauthorized");
	await gone(accept(await signIn(server, emailOf("friend")), invite));
	const returning = await signIn(server, emailOf("leaver"));
	await forbidden(returning.get("/halls"));
	assertHas((await list("/staff")).at(-1), { id: createdBy, active: false });
	assertHas(await ok(accept(returning, await inviteTo(manager, emailOf("leaver")))), {
		id: createdBy,
		role: "hostess",
	});
	await refused(leaver.get("/me"), 401, "unauthorized");
});

test("the last manager cannot be removed, even by two who remove each other at once", async () => {
	const { manager, emailOf } = await openRestaurant(server);
	const managerUrl = await urlOf(manager);
	await conflict(manager.patch(managerUrl, { active: false }), "in_use");
	await conflict(manager.patch(managerUrl, { role: "hostess" }), "in_use");

	const owner = await hire(server, manager, { email: emailOf("owner"), role: "owner" });
	const ownerUrl = await urlOf(owner);
	await Promise.all([
		manager.patch(ownerUrl, { role: "hostess" }),
		owner.patch(managerUrl, { role: "hostess" }),
	]);
	const rights = [await manager.get("/staff"), await owner.get("/staff")];
	assert.deepEqual(pluck(rights, "status").sort(), [200, 403]);
});
