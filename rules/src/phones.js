import {
	isSupportedCountry,
	parseDigits,
	parsePhoneNumberFromString,
	validatePhoneNumberLength,
} from "libphonenumber-js/max";

export const isCountry = isSupportedCountry;

const REASONS = {
	TOO_SHORT: "This number is too short.",
	TOO_LONG: "This number is too long. Enter one number only.",
	INVALID_COUNTRY: "No country has this dialling code.",
};

// Unicode keeps each script's digits in a row, from zero to nine.
function latinDigit(digit) {
	let before = 0;
	while (/\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before++;
	return String(before % 10);
}

const withoutDecoration = (typed) =>
	typed
		.normalize("NFKC")
		.replace(/(?![0-9])\p{Nd}/gu, latinDigit)
		.replace(/[\p{Cf}\p{Pd}\s()[\]./'’−]/gu, "")
		.replace(/^tel:/i, "");

// Bare digits may be a national number, or a foreign one that lost its plus. The likelier wins.
function readingsOf(digits, country) {
	const parse = (text) => parsePhoneNumberFromString(text, { defaultCountry: country });
	const national = parse(digits);
	const international = parse(`+${digits.replace(/^00/, "")}`);
	const looksNational =
		national?.getType() === "MOBILE" || parseDigits(national?.formatNational() ?? "") === digits;
	return looksNational ? [national, international] : [international, national];
}

/** Returns { phone } in E.164, or { problem } saying why it is no phone number. */
export function readPhone(typed, country) {
	const bare = withoutDecoration(typed);
	if (!/^\+?\d+$/.test(bare)) {
		return { problem: "A phone number holds digits only, with no letters or extension." };
	}
	const digits = parseDigits(bare);
	const hasPlus = bare.startsWith("+");
	const text = hasPlus ? `+${digits}` : digits;
	const asDialled = parsePhoneNumberFromString(text, country);
	const readings = hasPlus ? [asDialled] : readingsOf(digits, country);
	const number =
		readings.find((reading) => reading?.isValid()) ??
		[asDialled, ...readings].find((reading) => reading?.isPossible());
	if (number) return { phone: number.number };
	const reason = REASONS[validatePhoneNumberLength(text, country)];
	return { problem: reason ?? "This number has the wrong count of digits." };
}

export const formatPhone = (phone) => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

// Formatting is slow, and a new guest's number is asked for twice: for the card and for the booking.
let lastSpelled = {};

/** A stored phone's digits as people know them: with the country code, and as dialled at home. */
export function phoneSpellings(phone) {
	const international = phone.slice(1);
	if (lastSpelled.phone !== phone) {
		lastSpelled = { phone, national: parseDigits(parsePhoneNumberFromString(phone)?.formatNational() ?? "") };
	}
	const { national } = lastSpelled;
	return international.includes(national) ? [international] : [international, national];
}

/** The digits of text that could be part of a phone number, else null. */
export function phoneFragment(typed) {
	const bare = withoutDecoration(typed);
	return /^\+?\d{3,}$/.test(bare) ? parseDigits(bare) : null;
}
