// Node's Intl, cut down and bent to answer as Hermes' does (lib/Platform/Intl in facebook/hermes).
const PROVIDED = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

// Each system knows only the zone names of its own list, which is shorter on older versions.
const UNKNOWN_ZONES = { ios: ["Asia/Kolkata"], android: ["Europe/Kyiv", "America/Nuuk"] };

// The phone's own language is not the app's. In Swedish, Å comes after Z.
const PHONE_LOCALE = "sv-SE";

const FIELDS = ["era", "year", "month", "weekday", "day", "hour", "minute", "second", "timeZoneName"];
const WORD_OR_SIGN = /[\p{L}\p{N}]+|[^]/gu;

/** iOS splits the text at every sign, and cannot label a month or weekday that stands alone. */
function partsOnIos(parts, options) {
	const asked = FIELDS.filter((field) => options[field]);
	const standsAlone = asked.length === 1 && ["month", "weekday"].includes(asked[0]);
	return parts.flatMap(({ type, value }) =>
		value.match(WORD_OR_SIGN).map((piece, at) => ({
			type: standsAlone || at > 0 ? "literal" : type,
			value: piece,
		})),
	);
}

function dateTimeFormatOn(platform, Original) {
	function DateTimeFormat(locale = PHONE_LOCALE, options = {}) {
		if (UNKNOWN_ZONES[platform].includes(options.timeZone))
			throw new RangeError("Incorrect timeZone information provided");
		// The first hour of the day can read as 24, whichever 24-hour clock was asked for.
		const is24Hours = options.hour12 === false || options.hourCycle === "h23";
		const original = new Original(
			locale,
			is24Hours ? { ...options, hour12: undefined, hourCycle: "h24" } : options,
		);
		const parts = (date) => original.formatToParts(date);
		return {
			format: original.format,
			formatToParts: platform === "ios" ? (date) => partsOnIos(parts(date), options) : parts,
			resolvedOptions: () => original.resolvedOptions(),
		};
	}
	return Object.assign(DateTimeFormat, { supportedLocalesOf: Original.supportedLocalesOf });
}

/** `realm` is a test's global object, and `platform` is "ios" or "android". */
exports.imitateHermes = (realm, platform) => {
	const { Intl, String } = realm;
	for (const name of Object.getOwnPropertyNames(Intl)) if (!PROVIDED.includes(name)) delete Intl[name];
	Intl.DateTimeFormat = dateTimeFormatOn(platform, Intl.DateTimeFormat);
	if (platform === "ios") delete Intl.NumberFormat.prototype.formatToParts;
	String.prototype.localeCompare = function (other, locale = PHONE_LOCALE, options) {
		return new Intl.Collator(locale, options).compare(this, other);
	};
};
