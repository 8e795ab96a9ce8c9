// Money is a whole number of a currency's minor units. Nothing here asks Intl, which phones answer differently.
import CURRENCY_OF_COUNTRY from "country-to-currency";

export const CURRENCIES = [...new Set(Object.values(CURRENCY_OF_COUNTRY))].sort();

export const currencyOf = (country) => CURRENCY_OF_COUNTRY[country] ?? "USD";

// ISO 4217 gives every other currency two decimals.
const NO_DECIMALS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF";
const THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND";
const SYMBOLS = { EUR: "€", GBP: "£", INR: "₹", JPY: "¥", USD: "$" };

export function decimalsOf(currency) {
	if (NO_DECIMALS.includes(currency)) return 0;
	return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const withThousands = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1234.50", for a text field or a file. */
export function plainMoney(amount, currency) {
	const decimals = decimalsOf(currency);
	const digits = String(Math.abs(amount)).padStart(decimals + 1, "0");
	const point = digits.length - decimals;
	return `${amount < 0 ? "-" : ""}${digits.slice(0, point)}${decimals > 0 ? "." : ""}${digits.slice(point)}`;
}

/** What a money field starts with: blank for no amount. */
export const moneyText = (amount, currency) => (Number.isInteger(amount) ? plainMoney(amount, currency) : "");

/** "€1,234.50" or "CHF 1,234.50". */
export function formatMoney(amount, currency) {
	const figure = plainMoney(Math.abs(amount), currency).replace(/^\d+/, withThousands);
	return `${amount < 0 ? "−" : ""}${SYMBOLS[currency] ?? `${currency} `}${figure}`;
}

const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;

/** Reads "2,50", "2.5", "€ 1.234,50" or "1'234.-". Returns { amount }, or { problem } saying why not. */
export function readMoney(typed, currency) {
	const decimals = decimalsOf(currency);
	const text = typed
		.normalize("NFKC")
		.toUpperCase()
		.replace(currency, "")
		.replace(SYMBOLS[currency] ?? "$", "")
		.replace(/[\s'’\p{Cf}]|[.,]\p{Pd}+$/gu, "");
	const example = plainMoney(250, currency);
	if (/^[-−]/.test(text)) return { problem: "An amount cannot be negative." };
	if (!/^[.,]?\d[\d.,]*$/.test(text)) return { problem: `Enter an amount in ${currency}, like ${example}.` };

	const [, before, mark, after] = /^(.*?)(?:([.,])(\d*))?$/.exec(text);
	const isWhole = GROUPED.test(text) && (decimals === 0 || before.includes(mark));
	if (!isWhole && GROUPED.test(text) && decimals === 2) {
		return {
			problem: `This can be read two ways. Write ${before}${after} or ${before}.${after.slice(0, 2)}.`,
		};
	}
	const [whole, fraction] = isWhole ? [text, ""] : [before, (after ?? "").replace(/0+$/, "")];
	const isReadable = /^\d*$/.test(whole) || (GROUPED.test(whole) && (isWhole || !whole.includes(mark)));
	if (!isReadable) return { problem: `Enter an amount in ${currency}, like ${example}.` };
	if (fraction.length > decimals) return { problem: `${currency} has ${decimals || "no"} decimals.` };
	return { amount: Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0")) };
}
