import assert from "node:assert/strict";
import { test } from "node:test";
import { foldText, nameKey, searchKey, searchTerms, textMatcher } from "../src/index.js";

const finds = (typed, name, phone, country = "DE") =>
	searchTerms(typed, country).some((terms) =>
		terms.every((term) => searchKey([name], [phone]).includes(term)),
	);

test("folding drops case, accents and apostrophes in any script", () => {
	for (const spellings of [
		["Müller", "MÜLLER", "Mu\u0308ller", "muller"],
		["Łøß", "loss", "ŁØẞ"],
		["Işık", "IŞIK", "İsik"],
		["O'Brien", "O’Brien", "OʼBrien", "O´Brien", "O`Brien", "O＇Brien", "obrien"],
		["Ёлка", "ЕЛКА"],
		["Οδυσσέας", "ΟΔΥΣΣΕΑΣ"],
		["Nguyễn Đức", "nguyen duc"],
		["Əliyev", "əliyev"],
		["مُحَمَّد", "محمد"],
		["Anne–Marie", "Anne-Marie", "Ａｎｎｅ-Ma\u200Brie"],
	]) {
		assert.deepEqual(
			spellings.map(foldText),
			spellings.map(() => foldText(spellings[0])),
		);
	}
	assert.notEqual(foldText("Müller"), foldText("Miller"));
});

test("the words of a query match in any order", () => {
	assert.ok(finds("beispiel, ada", "Ada Beispiel"));
	assert.ok(!finds("ada muster", "Ada Beispiel"));
});

test("umlauts written out, spaces and hyphens make no difference", () => {
	for (const spellings of [
		["Müller", "Mueller", "MU\u0308LLER"],
		["Jörg Bär", "Joerg Baer"],
		["Søren Ågård", "Soeren Aagaard"],
		["Anne-Marie", "Anne Marie", "Annemarie", "Anne – Marie"],
		["van der Berg", "Vanderberg"],
	]) {
		for (const name of spellings) {
			for (const typed of spellings)
				assert.ok(finds(typed, name) && textMatcher(typed)(name), `${typed}: ${name}`);
		}
	}
	assert.ok(finds("Muller", "Müller"));
	assert.ok(finds("el", "Michael"));
	assert.ok(!finds("Joe", "Jo Berg"));
});

test("keys sort as names do", () => {
	const keys = ["Ann", "Ann Zed", "Anna Berg", "Anna Bürger", "Ännchen"].map((name) => searchKey([name], []));
	assert.deepEqual(keys.toSorted(), keys);
});

test("any run of three or more digits finds a phone, as stored or as dialled", () => {
	const digits = "493023125001";
	for (let at = 0; at + 3 <= digits.length; at++)
		assert.ok(finds(digits.slice(at, at + 3), null, `+${digits}`));
	for (const typed of ["030 231", "+49 30", "0049 30 23", "+49 (0)30 23125001", "250-01"]) {
		assert.ok(finds(typed, null, `+${digits}`), typed);
	}
	assert.ok(finds("8 912", null, "+79123456789", "RU"));
	assert.ok(!finds("5002", null, `+${digits}`));
});

test("names are the same name if they differ only in case and spacing", () => {
	assert.equal(nameKey("  Hotel   STRASSE "), nameKey("hotel straße"));
	assert.notEqual(nameKey("Café"), nameKey("Cafe"));
});
