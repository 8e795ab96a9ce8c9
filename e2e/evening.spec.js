// One Friday of a venue with lunch and dinner, worked until after its close. Pictures land in test-results/.
import { ok } from "../server/test/support/client.js";
import { button, checkbox, close, dialog, field, radio, tab, text } from "./support/actions.js";
import { LUNCH_AND_DINNER } from "./support/busyDay.js";
import { busyRoom } from "./support/busyRoom.js";
import { SIZES } from "./support/chromium.js";
import { expect, friday, test } from "./support/fixtures.js";

const ROOMS = {
	26: { "Main hall": 18, Terrace: 8 },
	60: { "Main hall": 30, Gallery: 20, Terrace: 10 },
};

const saturday = (time) => `2027-04-03T${time}:00+02:00`;
const clockTime = (instant) =>
	new Date(instant).toLocaleTimeString("en-GB", { timeZone: "Europe/Berlin", timeStyle: "short" });

function hostessAt(page, house, room, info) {
	const show = async (view) => {
		await tab(page, view === "Floor Plan" ? view : "Day Book").click();
		if (view !== "Floor Plan") await tab(page, view).click();
	};
	const nameOfTable = (id) => room.tables.find((table) => table.id === id).label;
	return {
		show,
		look: (name) => page.screenshot({ path: info.outputPath(`${name}.png`), animations: "disabled" }),

		async waitUntil(time) {
			await room.passTo(time);
			await show("Floor Plan");
			await expect(text(page, new RegExp(`^At ${clockTime(time).slice(0, -1)}`))).toBeVisible();
		},

		async open(name) {
			await show("Timeline");
			await button(page, new RegExp(`^${name} · T`)).click();
		},

		/** A party as the server has it in Friday's book, such as "seated T1 18:00–20:00". */
		expectStored: (name, wanted) =>
			expect
				.poll(async () => {
					const party = (await house.day()).find(({ guestName }) => guestName === name);
					if (!party) return "missing";
					const { status, tableIds, startAt, endAt } = party;
					return `${status} ${tableIds.map(nameOfTable)} ${clockTime(startAt)}–${clockTime(endAt)}`;
				})
				.toMatch(wanted),
	};
}

async function earlyAndLate(page, { waitUntil, show, open, look, expectStored }) {
	await waitUntil(friday("18:00"));
	await open("Ada Early");
	await button(dialog(page), "Seat").click();
	await button(page, "Undo").click();
	await expectStored("Ada Early", "confirmed T1 20:00–22:00");
	await open("Ada Early");
	await button(dialog(page), "Seat").click();
	await expectStored("Ada Early", /^seated T1 18:0\d–20:0\d/);

	await waitUntil(friday("19:50"));
	await expect(button(page, /^T2 · Late/)).toBeVisible();
	await look("1950-plan");
	await show("Timeline");
	await look("1950-timeline");
	await show("List");
	await look("1950-list");
	await button(page, "Seat Ben Late").click();
	await button(page, "Seat until 21:00").click();
	await expectStored("Ben Late", /^seated T2 19:5\d–21:00/);
}

async function theRush(page, { waitUntil, show, open, look, expectStored }) {
	await waitUntil(friday("20:30"));
	await button(page, /^T4 · Free/).click();
	await button(page, "Seat 3 guests").click();
	await expect(button(page, /^T4 · Seated · Walk-in/)).toBeVisible();
	await expect(button(page, /^T1 · Seated · Over time/)).toBeVisible();
	await look("2030-plan");
	await radio(page, /^Terrace/).click();
	await look("2030-terrace");
	await radio(page, /^Main hall/).click();

	await open("Cleo Next");
	await button(page, "Move table").click();
	await checkbox(page, /^T3 /).click();
	await look("2030-swap");
	await button(page, "Swap with Dan Next").click();
	await expect(button(page, "Swap with Dan Next")).toHaveCount(0);
	await expectStored("Cleo Next", "confirmed T3 21:00–23:00");
	await expectStored("Dan Next", "confirmed T2 21:00–23:00");
	await close(page);

	await open("Ada Early");
	await look("2030-detail");
	await button(page, "Extend by 30 minutes").click();
	await expectStored("Ada Early", /^seated T1 18:0\d–21:0\d/);
	await close(page);

	await waitUntil(friday("21:00"));
	await show("List");
	await button(page, "Seat Cleo Next").click();
	await expectStored("Cleo Next", "seated T3 21:00–23:00");
	await button(page, "Seat Dan Next").click();
	await button(dialog(page), /^Finish Ben Late/).click();
	await expectStored("Dan Next", "seated T2 21:00–23:00");
	await expectStored("Ben Late", /^finished/);
}

async function lastOrders(page, { waitUntil, show, look, expectStored }) {
	await waitUntil(friday("23:10"));
	for (const table of ["T1", "T2", "T3", "T4"]) {
		await button(page, new RegExp(`^${table} · Seated`)).click();
		await button(dialog(page), "Finish").click();
		await expect(button(page, new RegExp(`^${table} · Free`))).toBeVisible();
	}
	await show("Timeline");
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill("Eve Night");
	await radio(page, /^00:30/).click();
	await button(page, /^All \d+ tables/).click();
	await checkbox(page, /^T1 /).click();
	await look("2310-form");
	await button(page, /^Save/).click();
	await expectStored("Eve Night", "confirmed T1 00:30–02:30");

	await waitUntil(saturday("00:30"));
	await show("List");
	await button(page, "Seat Eve Night").click();
	await expectStored("Eve Night", "seated T1 00:30–02:30");
}

async function pastTheClose(page, { waitUntil, show, look, expectStored }) {
	await waitUntil(saturday("02:50"));
	await expect(button(page, /^T1 · Seated · Over time · Eve Night/)).toBeVisible();
	await show("Timeline");
	await look("0250-timeline");

	await waitUntil(saturday("06:10"));
	await expect(button(page, /^T1 · Seated · Over time · Eve Night/)).toBeVisible();
	await look("0610-plan");
	await show("Timeline");
	await expect(radio(page, /^Saturday 3 April/)).toBeChecked();
	await expect(button(page, /^Eve Night · T1/)).toBeVisible();
	await look("0610-timeline");
	await show("List");
	await look("0610-list");
	await button(page, "Finish Eve Night").click();
	await expectStored("Eve Night", /^finished/);
	await show("Floor Plan");
	await expect(button(page, /^T1 · Free/)).toBeVisible();
}

for (const [size, viewport] of Object.entries(SIZES)) {
	for (const [count, halls] of Object.entries(ROOMS)) {
		test.describe(`${size}, ${count} tables`, () => {
			test.use({ viewport, startTime: friday("10:00") });

			test("a full evening, past its close", async ({ page, server, house }, info) => {
				test.setTimeout(300_000);
				await ok(house.manager.patch("/venue", { ...LUNCH_AND_DINNER, lastSeatingMin: 60 }));
				const room = await busyRoom(house, server, halls);
				for (const [guestName, table, time] of [
					["Ada Early", "T1", "20:00"],
					["Ben Late", "T2", "19:00"],
					["Cleo Next", "T2", "21:00"],
					["Dan Next", "T3", "21:00"],
				]) {
					await house.book({ guestName, phone: null, table, startAt: friday(time) });
				}
				const tableIds = room.tables.slice(-halls.Terrace).map(({ id }) => id);
				const rain = { tableIds, startAt: friday("20:15"), endAt: saturday("02:00"), reason: "Rain" };
				await ok(house.manager.post("/blocks", rain));

				await room.passTo(friday("17:50"));
				await house.open();
				const hostess = hostessAt(page, house, room, info);
				await expect(button(page, /^Ben Late · T2/)).toBeVisible();
				await hostess.look("1750-timeline");
				for (const part of [earlyAndLate, theRush, lastOrders, pastTheClose]) await part(page, hostess);

				const day = await house.day();
				expect(day.map(({ status }) => status)).toEqual(Array((count - 4) * 3 + 6).fill("finished"));
				expect(await house.day("2027-04-03")).toEqual([]);
			});
		});
	}
}
