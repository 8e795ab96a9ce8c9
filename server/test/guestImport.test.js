import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const countsOf = ({ added, updated, unchanged, rejected }) => [added, updated, unchanged, rejected.length];

async function openBook() {
	const place = await openRestaurant(server);
	const send = (file, query = "") => place.manager.post(`/imports/guests?${query}`, Buffer.from(file));
	return {
		...place,
		send,
		/** Every import here is also held to its dry run, and to adding nothing when repeated. */
		async bring(file, query = "") {
			const before = await place.list("/activity");
			const preview = await ok(send(file, `dryRun=true&${query}`));
			assert.deepEqual(await place.list("/activity"), before);
			const result = await ok(send(file, query));
			assert.deepEqual(preview, result);
			assertHas(await ok(send(file, query)), { added: 0, updated: 0 });
			return result;
		},
		async cardWith(phone) {
			const [card] = await place.list(`/guests?phone=${encodeURIComponent(phone)}`);
			const tags = (await place.list("/tags")).filter(({ id }) => card.tagIds.includes(id));
			const notes = (await place.list(`/guests/${card.id}/notes`)).map(
				({ kind, text }) => `${kind}: ${text}`,
			);
			return { ...card, tags: pluck(tags, "name"), notes: notes.sort() };
		},
	};
}

const FULL = `Name;Phone;E-Mail;Birthday;Tags;Notes;Allergies;List status;List reason;Consent;Visits;Last visit
Jürgen Müller;3023125001 / 0171 2312500;jm@example.com;14.03.;VIP, Wine;Window seat;Nuts;Blacklist;Rude;Yes;12;24.12.2026`;

test("every field reaches the card", async () => {
	const { bring, cardWith } = await openBook();
	assert.deepEqual(
		countsOf(await bring(iconv.encode(`Our guests\n\n${FULL}\nTotal`, "windows-1252"))),
		[1, 0, 0, 0],
	);
	assertHas(await cardWith(ADA.phone), {
		name: "Jürgen Müller",
		phones: [ADA.phone, "+491712312500"],
		email: "jm@example.com",
		birthday: "--03-14",
		tags: ["VIP", "Wine"],
		notes: ["allergy: Nuts", "other: Window seat"],
		listStatus: "black",
		listReason: "Rude",
		adConsent: true,
		consentBy: "import",
		visits: 12,
		lastVisitOn: "2026-12-24",
	});
});

test("a known phone fills gaps, overwrites nothing and respects a withdrawal", async () => {
	const { bring, cardWith, book, pass, manager } = await openBook();
	const { guestId } = await pass(await book(ADA), "seated", "finished");
	const edit = (fields) => ok(manager.patch(`/guests/${guestId}`, fields));
	await edit({ birthday: "1990-05-06", listStatus: "white", adConsent: true });
	await edit({ adConsent: false });
	assert.deepEqual(countsOf(await bring(FULL)), [0, 1, 0, 0]);
	assertHas(await cardWith("+491712312500"), {
		id: guestId,
		name: ADA.guestName,
		email: "jm@example.com",
		birthday: "1990-05-06",
		listStatus: "white",
		listReason: null,
		adConsent: false,
		visits: 13,
	});
});

test("consent needs a clear yes", async () => {
	const { bring, list } = await openBook();
	const answers = ["yes", "JA", "TRUE", "no", "", "maybe", "x", "yes?", "not yet"];
	await bring(
		`name,phone,newsletter\n${answers.map((word, at) => `G${at},030 2312500${at},${word}`).join("\n")}`,
	);
	await bring("name,phone,Marketing (opt-out)\nOut,030 23125100,yes");
	const willing = (await list("/guests")).filter(({ adConsent }) => adConsent);
	assert.deepEqual(pluck(willing, "name"), ["G0", "G1", "G2"]);
});

test("Google's contacts, in the new form and the old", async () => {
	const files = [
		`First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Birthday,Notes,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value`,
		`Given Name,Additional Name,Family Name,Given Name Yomi,Name,Birthday,Notes,Group Membership,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value`,
	].map(
		(titles) =>
			`${titles}\nAda,B.,Beispiel,Eida,Ada B. Beispiel,--03-14,"Two\nlines",Imported on 3/4 ::: VIP ::: * myContacts,* Home,ada@example.com ::: a@example.org,Mobile,+49 30 23125001 ::: 030 23125002`,
	);
	for (const file of files) {
		const { bring, cardWith } = await openBook();
		await bring(file);
		assertHas(await cardWith(ADA.phone), {
			name: "Ada B. Beispiel",
			phones: [ADA.phone, "+493023125002"],
			email: "ada@example.com",
			birthday: "--03-14",
			tags: ["VIP"],
			notes: ["other: Two\nlines"],
		});
	}
});

test("Outlook's contacts, where a couple shares a landline", async () => {
	const { bring, cardWith } = await openBook();
	const result =
		await bring(`"Title","First Name","Last Name","Assistant's Phone","Business Fax","Company Main Phone","Home Phone","Mobile Phone","Anniversary","Birthday","Categories","E-mail Address","E-mail Type","E-mail Display Name"
"Ms","Ada","Muster","030 23125090","030 23125091","030 23125092","030 23125001","0171 2312501","0/0/00","3/14/1990","VIP;Wine","ada@example.com","SMTP","Ada (ada@example.com)"
"Mr","Ben","Muster","","","030 23125092","030 23125001","0171 2312502","0/0/00","0/0/00","","","",""`);
	assert.deepEqual(countsOf(result), [2, 0, 0, 0]);
	assertHas(await cardWith(ADA.phone), {
		name: "Ada Muster",
		phones: ["+491712312501", ADA.phone],
		birthday: "1990-03-14",
		tags: ["VIP", "Wine"],
	});
	assertHas(await cardWith("+491712312502"), {
		name: "Ben Muster",
		phones: ["+491712312502"],
		birthday: null,
	});
});

test("our own export changes nothing at home, and moves whole to another book", async () => {
	const home = await openBook();
	const { guestId } = await home.pass(await home.book(ADA), "seated", "finished");
	const tag = await ok(home.manager.post("/tags", { name: "Wine; red", color: "#000" }));
	const phones = [ADA.phone, "+493023125002", "+491712312500"];
	const card = { name: "=Ada", phones, birthday: "1990-05-06", email: "ada@example.com" };
	await ok(home.manager.patch(`/guests/${guestId}`, { ...card, adConsent: true, tagIds: [tag.id] }));
	const { lastVisitOn } = await home.cardWith(ADA.phone);
	for (const query of ["", "separator=semicolon", "format=xlsx"]) {
		const { bytes } = await home.manager.get(`/guests/export?${query}`);
		assert.deepEqual(countsOf(await home.bring(bytes)), [0, 0, 1, 0], query);
		const away = await openBook();
		await away.bring(bytes);
		assertHas(await away.cardWith(ADA.phone), { ...card, tags: ["Wine; red"], visits: 1, lastVisitOn });
	}
	const firstRelease = `\uFEFFname,phone,otherPhones,birthday,tags,visits,noShows,cancels\r\n'=Ada,'${phones[0]},'${phones[1]} ${phones[2]},1990-05-06,"Wine; red",1,0,0\r\n`;
	assert.deepEqual(countsOf(await home.bring(firstRelease)), [0, 0, 1, 0]);
});

test("a name split in any way is put together", async () => {
	const { send } = await openBook();
	for (const [titles, cells] of [
		["Name,Vorname", "Muster,Ben"],
		["Name,Surname", "Ben,Muster"],
		["Full name,First name", "Ben Muster,Ben"],
		["LAST_NAME,FIRST_NAME", "Muster,Ben"],
	]) {
		const { samples } = await ok(send(`${titles},Tel.\n${cells},3023125001.0`, "dryRun"));
		assertHas(samples[0].values, { name: "Ben Muster", phones: [ADA.phone] });
	}
});

test("a row that cannot be used names its cause, and the others go in", async () => {
	const { bring, addPartner } = await openBook();
	await addPartner("Hotel Probe", { phones: ["030 23125900"] });
	await bring("name,phone\nAda,030 23125001\nBen,030 23125002");
	const rows = [
		["A,4.93023E+11,,,", /rounded by a spreadsheet/],
		["B,,,,", /no phone number/],
		["C,call me,,,", /"call me": .*digits only/],
		["D,030 23125900,,,", /partner Hotel Probe/],
		["E,030 23125001; 030 23125002,,,", /different cards/],
		["F,030 23125003,nobody,,", /not an e-mail address/],
		["G,030 23125004,,2099-01-01,", /future/],
		["H,030 23125005,,,purple", /blacklist, whitelist or none/],
		[`${"I".repeat(121)},030 23125006,,,`, /at most 120/],
	];
	const result = await bring(
		`name,phone,email,birthday,list\n${pluck(rows, 0).join("\n")}\nZoe,030 23125009,,,`,
	);
	assert.deepEqual(countsOf(result), [1, 0, 0, rows.length]);
	for (const [at, [line, cause]] of rows.entries()) {
		assertHas(result.rejected[at], { row: at + 2, cells: line.split(",") });
		assert.match(result.rejected[at].message, cause);
	}
});

test("a date that could be read both ways is asked about before anything is saved", async () => {
	const { send, bring, cardWith, list } = await openBook();
	const file = "name,phone,birthday\nAda,030 23125001,03/04/1990";
	assert.match((await send(file)).body.fields.dateOrder, /03\/04\/1990/);
	assert.deepEqual(await list("/guests"), []);
	await bring(file, "dateOrder=mdy");
	assert.equal((await cardWith(ADA.phone)).birthday, "1990-03-04");
});

const longList = (count) =>
	`name,phone,notes,tags\n${Array.from({ length: count }, (_, at) => `G${at % 300},0171 2312${100 + (at % 300)},Note ${at % 600},T${at % 7}`).join("\n")}`;

test("guests who recur in a long file count alike in the dry run", async () => {
	const { bring } = await openBook();
	assert.deepEqual(countsOf(await bring(longList(700))), [300, 400, 0, 0]);
});

test("a part that went in before, or a second try at the same time, adds nothing twice", async () => {
	const { send, manager, cardWith } = await openBook();
	await ok(send(longList(120)));
	const results = await Promise.all([ok(send(longList(300))), ok(send(longList(300)))]);
	assert.deepEqual(results.map(countsOf).sort(), [
		[0, 0, 300, 0],
		[180, 0, 120, 0],
	]);
	assert.deepEqual((await cardWith("+491712312100")).notes, ["other: Note 0"]);
	assert.deepEqual(await ok(manager.get("/imports/progress")), { done: null, total: null });
});

test("progress is told, and a booking goes in, while an import runs", async () => {
	const { send, manager, book } = await openBook();
	const progress = () => ok(manager.get("/imports/progress"));
	let isOver = false;
	const running = ok(send(longList(2000))).finally(() => (isOver = true));
	while (!isOver && !(await progress()).done) await new Promise(setImmediate);
	await book(ADA);
	const { done, total } = await progress();
	assert.ok(done > 0 && done < total && total === 2000);
	await running;
});
