import assert from "node:assert/strict";
import { test } from "node:test";
import { getCountries, getExampleNumber } from "libphonenumber-js/max";
import examples from "libphonenumber-js/mobile/examples";
import { formatPhone, readPhone } from "../src/index.js";

function assertReadAs(phone, country, spellings) {
	for (const typed of spellings)
		assert.deepEqual(readPhone(typed, country), { phone }, `${typed} in ${country}`);
}

test("a number is read however it is punctuated", () => {
	assertReadAs("+493023125001", "DE", [
		"030 23125001",
		"(030) 231 250 01",
		"030/23125001",
		"030.231.250.01",
		"030–231‑250−01",
		" 030\t23125001\n",
		"+49 30 23125001",
		"+49 (0)30 23125001",
		"(+49) 30 23125001",
		"0049 (30) 231-250-01",
		"tel:+49-30-23125001",
	]);
});

test("invisible marks and other scripts' digits come with a paste", () => {
	assertReadAs("+493023125001", "DE", [
		"\u202A+49 30 23125001\u202C",
		"\u200E+49\u00A030\u202F23125001",
		"\uFEFF030\u200B23125001",
		"\u2066030 23125001\u2069",
		"＋４９ ３０ ２３１２５００１",
		"٠٣٠ ٢٣١٢٥٠٠١",
		"۰۳۰ ۲۳۱۲۵۰۰۱",
		"०३० २३१२५००१",
	]);
});

test("each country's own trunk and exit prefixes are understood", () => {
	assertReadAs("+12025550123", "US", ["(202) 555-0123", "1 202 555 0123", "202.555.0123"]);
	assertReadAs("+442079460123", "US", ["011 44 20 7946 0123", "0044 20 7946 0123", "+44 20 7946 0123"]);
	assertReadAs("+442079460123", "GB", ["020 7946 0123", "+44 (0)20 7946 0123", "442079460123"]);
	assertReadAs("+79123456789", "RU", ["8 (912) 345-67-89", "7 912 345 67 89", "912 345 67 89"]);
	assertReadAs("+33199001234", "FR", ["01 99 00 12 34", "01.99.00.12.34", "0033 1 99 00 12 34"]);
	assertReadAs("+390212345678", "IT", ["02 1234 5678", "+39 02 1234 5678", "390212345678"]);
	assertReadAs("+393931234567", "IT", ["393 123 4567", "39 393 123 4567"]);
});

test("a country code without its plus is still a country code", () => {
	assertReadAs("+493023125001", "DE", ["493023125001", "49 30 23125001", "3023125001"]);
	assertReadAs("+4915123456789", "DE", ["4915123456789", "15123456789"]);
	assertReadAs("+442079460123", "DE", ["442079460123"]);
	assertReadAs("+12025550123", "DE", ["12025550123"]);
	assertReadAs("+493023125001", "US", ["493023125001"]);
});

test("every country's sample mobile reads back at home in each form, and abroad with its plus", () => {
	for (const country of getCountries()) {
		const sample = getExampleNumber(country, examples);
		assertReadAs(sample.number, country, [
			sample.formatNational(),
			sample.number.slice(1),
			formatPhone(sample.number),
		]);
		assertReadAs(sample.number, "DE", [sample.number, `00${sample.number.slice(1)}`]);
	}
});

test("a possible number is accepted even if no network has it yet", () => {
	assertReadAs("+15555550123", "US", ["555 555 0123"]);
});

test("anything else is refused, saying why", () => {
	for (const [typed, why] of [
		["12", /too short/],
		["030 23125001 030 23125002", /too long/],
		["+999 123 456 789", /dialling code/],
		["030 23125001 ext. 5", /digits only/],
		["anonymous", /digits only/],
		["+", /digits only/],
		["", /digits only/],
	]) {
		assert.match(readPhone(typed, "DE").problem ?? "accepted", why, typed);
	}
});
