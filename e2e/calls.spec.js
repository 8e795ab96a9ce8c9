import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { clientOf, hire, ok } from "../server/test/support/client.js";
import { cliCommand } from "../server/test/support/serverProcess.js";
import { button, dialog, field, openApp, radio, text } from "./support/actions.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

const overlay = (page) => page.getByRole("region", { name: "Incoming call" });

async function connectLine(server, house) {
	const { secret } = await ok(house.manager.put("/telephony/line"));
	return (event) => ok(clientOf(server.send, secret).post("/telephony/events", event));
}

// Two seconds of silence: a WAV header for 8-bit mono at 8 kHz, and its samples.
const SILENCE = Buffer.concat([
	Buffer.from(
		"52494646a43e000057415645666d74201000000001000100401f0000401f00000100080064617461803e0000",
		"hex",
	),
	Buffer.alloc(16_000, 128),
]);

test("with no line, Calls and the overlay prompt to set one up", async ({ page, house }) => {
	await house.open({ path: "calls" });
	await expect(text(page, "No phone line is connected")).toBeVisible();
	await expect(overlay(page)).toHaveCount(0);
	await button(page, "Incoming call").click();
	await button(overlay(page), "Set up the line").click();
	await button(page, "Connect a line").click();
	const secret = await page.getByTestId("line-secret").innerText();
	await expect(text(page, /^curl /)).toContainText(secret);
	await button(page, /^Copy.*Secret/).click();
	await expect(text(page, "Copied")).toBeVisible();
	await house.open({ path: "guests" });
	await field(page, "Name or phone").press("ControlOrMeta+v");
	await expect(field(page, "Name or phone")).toHaveValue(secret);
});

test("the stand-in's call shows the guest and tags, and appears in Calls", async ({
	page,
	server,
	house,
}) => {
	const { guestId } = await house.book();
	const tag = await ok(house.manager.post("/tags", { name: "Wine lover", color: "#A78BFA" }));
	await ok(house.manager.patch(`/guests/${guestId}`, { tagIds: [tag.id] }));
	const { secret } = await ok(house.manager.put("/telephony/line"));
	// The stand-in stamps its call with the real time.
	server.setTime(new Date().toISOString());
	await house.open({ path: "calls" });

	const [node, ...args] = cliCommand("ring", `--secret=${secret}`);
	await promisify(execFile)(node, args, { env: { PORT: new URL(server.address).port } });
	await expect(overlay(page)).toContainText("Ada Example");
	await expect(overlay(page)).toContainText("Wine lover");
	await expect(overlay(page)).toContainText("Ended · +49 30 23125001");
	await button(overlay(page), "Guest card").click();
	await expect(text(page, /Incoming · 0:04 · Test Manager/)).toBeVisible();

	await button(page, "Back").click();
	await expect(button(page, /^Ada Example .*Incoming · 0:04/)).toBeVisible();
	await page.reload();
	await expect(button(page, /^Ada Example/)).toBeVisible();
	await expect(overlay(page)).toHaveCount(0);
});

test("a partner's call over an open form loses nothing", async ({ page, server, house }) => {
	await house.addPartner({ name: "Hotel Astoria", phones: ["040 66969001"] });
	const report = await connectLine(server, house);
	await house.open();
	await button(page, "Add a booking").click();
	await report({ externalId: "a", fromNumber: "494066969001" });
	await expect(overlay(page)).toContainText("Hotel Astoria");
	await field(page, "Phone").click();
	await field(page, "Guest name").fill("First Caller");

	await button(page, "Show the caller").click();
	await button(overlay(page), "New booking").click();
	await expect(radio(page, "Hotel Astoria")).toBeChecked();
	await field(page, "Guest name").fill("Hotel Guest");
	await button(page, /^Save/).click();
	await expect(field(page, "Guest name")).toHaveValue("First Caller");
	expect(await house.day()).toMatchObject([{ guestName: "Hotel Guest", source: "partner", guestId: null }]);
});

test("a recording plays, and a dead link says so", async ({ page, server, house }) => {
	const report = await connectLine(server, house);
	await page.route("**/recordings/good.wav", (route) =>
		route.fulfill({ contentType: "audio/wav", body: SILENCE }),
	);
	for (const [name, minute] of [
		["good", "10"],
		["gone", "20"],
	]) {
		const recordingUrl = `${server.address}/recordings/${name}.wav`;
		await report({
			externalId: name,
			fromNumber: "anonymous",
			startedAt: `2027-04-02T15:${minute}:00+02:00`,
			durationSec: 2,
			recordingUrl,
		});
	}
	await house.open({ path: "calls" });
	await expect(page.getByText("Unknown number")).toHaveCount(2);
	await button(page, "Play the recording").click();
	await expect(text(page, "Playing 0:01")).toBeVisible();
	await page.getByRole("button", { name: "Play the recording" }).first().click();
	await expect(text(page, /This recording cannot be played/)).toBeVisible();
});

test("a recording stops when another starts, and when its screen is left", async ({
	page,
	server,
	house,
}) => {
	await house.book();
	const report = await connectLine(server, house);
	await page.route("**/recordings/*", (route) => route.fulfill({ contentType: "audio/wav", body: SILENCE }));
	// Looped, so that only the app can stop one.
	await page.addInitScript(() => {
		const { play } = HTMLMediaElement.prototype;
		window.sounds = new Set();
		HTMLMediaElement.prototype.play = function () {
			window.sounds.add(Object.assign(this, { loop: true }));
			return play.call(this);
		};
	});
	const heard = () =>
		page.evaluate(() =>
			[...window.sounds].filter(({ paused }) => !paused).map(({ src }) => src.split("/").at(-1)),
		);
	for (const [externalId, time] of [
		["early", "15:10"],
		["late", "15:20"],
	]) {
		const recordingUrl = `${server.address}/recordings/${externalId}`;
		await report({
			externalId,
			fromNumber: ADA.phone,
			startedAt: friday(time),
			durationSec: 2,
			recordingUrl,
		});
	}
	await house.open({ path: "calls" });
	for (const name of ["early", "late"]) {
		await button(page, "Play the recording").click();
		await expect.poll(heard).toEqual([name]);
	}
	await button(page, /^Ada Example/).click();
	await expect.poll(heard).toEqual([]);
	await button(page, "Back").click();
	await expect(page.getByRole("button", { name: "Play the recording" })).toHaveCount(2);
	expect(await heard()).toEqual([]);
});

test("a call leaves the screen when a colleague takes it", async ({ page, secondPage, server, house }) => {
	const report = await connectLine(server, house);
	await house.open();
	await openApp(secondPage, server, await hire(server, house.manager, { email: "hostess@example.com" }));
	await report({ externalId: "a", fromNumber: ADA.phone });
	await expect(overlay(page)).toContainText("Ringing");
	await button(overlay(secondPage), "New booking").click();
	await expect(overlay(page)).toHaveCount(0);
});

test("the missed count goes past the first page, and follows new calls", async ({ page, server, house }) => {
	const report = await connectLine(server, house);
	const miss = (externalId) => report({ externalId, startedAt: friday("15:00"), durationSec: 0 });
	for (let serial = 0; serial < 103; serial++) await miss(serial);
	await house.open({ path: "calls" });
	await expect(text(page, "103 missed")).toBeVisible();
	await miss("one more");
	await expect(text(page, "104 missed")).toBeVisible();
});

test("a guest's number is a link that rings it, on the booking, the card and Calls", async ({
	page,
	server,
	house,
}) => {
	await house.book();
	const report = await connectLine(server, house);
	// A browser hands a number to the dialler by navigating to it.
	await page.addInitScript(() => {
		window.dialled = [];
		window.navigation.addEventListener("navigate", (event) => {
			if (!event.destination.url.startsWith("tel:")) return;
			event.preventDefault();
			window.dialled.push(event.destination.url);
		});
	});
	async function expectToRing(scope, number) {
		await scope.getByRole("link", { name: number }).filter({ visible: true }).first().click();
		await expect
			.poll(() => page.evaluate(() => window.dialled.splice(0)))
			.toEqual([`tel:${number.replaceAll(" ", "")}`]);
	}

	await house.open();
	await button(page, /Ada Example/).click();
	await expectToRing(dialog(page), "+49 30 23125001");

	for (const fromNumber of [ADA.phone, "030 23125002"])
		await report({ externalId: fromNumber, fromNumber, startedAt: friday("15:00"), durationSec: 0 });
	await house.open({ path: "calls" });
	await expectToRing(page, "+49 30 23125001");
	await expectToRing(page, "+49 30 23125002");

	await button(page, /^Ada Example/).click();
	await expect(text(page, /advertising/i)).toBeVisible();
	await expectToRing(page, "+49 30 23125001");
});
