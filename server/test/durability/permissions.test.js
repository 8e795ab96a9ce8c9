import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { backUp } from "../../backups/commands.js";
import { openVenue } from "../support/client.js";
import { fileOf, newFolder, onSqlite, readFixture, startInProcess } from "./support.js";

const modeOf = (file) => (fs.statSync(file).mode & 0o777).toString(8);

const modesIn = (folder) => [
	modeOf(folder),
	...fs.readdirSync(folder).map((name) => modeOf(path.join(folder, name))),
];

function openFolderWith(t, name, content = "") {
	const folder = newFolder(t);
	fs.chmodSync(folder, 0o755);
	fs.writeFileSync(path.join(folder, name), content);
	fs.chmodSync(path.join(folder, name), 0o644);
	return folder;
}

test("a new data folder, its files and its backups are the owner's alone", async (t) => {
	const [env, backups] = [onSqlite(t), path.join(newFolder(t), "backups")];
	await openVenue(await startInProcess(t, env));
	await backUp({ file: fileOf(env) }, backups);
	assert.deepEqual(modesIn(env.DATA_DIR), ["700", "600", "600", "600", "600"]);
	assert.deepEqual(modesIn(backups), ["700", "600"]);
});

test("a folder and a database that others could read are closed to them", async (t) => {
	const folder = openFolderWith(t, "reservation-book.sqlite", readFixture("001-first-release.sqlite"));
	await startInProcess(t, { DATA_DIR: folder });
	assert.deepEqual(modesIn(folder), ["700", "600", "600", "600", "600"]);
});

test("a folder that also holds other things keeps its mode, and they keep theirs", async (t) => {
	const folder = openFolderWith(t, "menu.txt");
	await startInProcess(t, { DATA_DIR: folder });
	assert.deepEqual(modesIn(folder), ["755", "644", "600", "600", "600", "600"]);
});

test("backing up a database that is not there says so and leaves no file", async (t) => {
	const backups = newFolder(t);
	await assert.rejects(backUp({ file: fileOf(onSqlite(t)) }, backups), /There is no database at/);
	assert.deepEqual(fs.readdirSync(backups), []);
});
