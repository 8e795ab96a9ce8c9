import { t } from "../../src/config/i18n";

/** The five figures by their field in the reply, each with its label and how it reads. */
export const figureKinds = () => ({
	covers: { label: t("outcome.covers"), digits: 0 },
	bookings: { label: t("outcome.bookings"), digits: 0 },
	noShowRate: { label: t("stats.noShowRate"), digits: 1, isShare: true },
	averagePartySize: { label: t("stats.averageParty"), digits: 1 },
	turnover: { label: t("stats.turnover"), digits: 2 },
});

const rounded = (value, { digits, isShare }) => (isShare ? value * 100 : value).toFixed(digits);

export const formatFigure = (value, kind) =>
	value === null ? "–" : rounded(value, kind) + (kind.isShare ? "%" : "");

/** The difference between the figures as shown, so that the three always add up. */
export function formatChange(now, before, kind) {
	if (now === null || before === null) return "–";
	const difference = rounded(now, kind) - rounded(before, kind);
	if (difference === 0) return t("stats.same");
	const sign = difference > 0 ? "+" : "−";
	const change = sign + Math.abs(difference).toFixed(kind.digits);
	if (kind.isShare) return t("stats.points", { change });
	const percent = kind.digits === 0 && before > 0 && Math.round((100 * Math.abs(difference)) / before);
	return percent ? `${change} (${sign}${percent}%)` : change;
}
