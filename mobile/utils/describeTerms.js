import { formatMoney } from "@reservation-book/rules";
import { t } from "../src/config/i18n";

/** "€5.00 a booking + 7.5% of the bill". */
export function describeRates({ perBooking, perCover, percent }, currency) {
	const rates = [
		perBooking > 0 && t("terms.aBooking", { amount: formatMoney(perBooking, currency) }),
		perCover > 0 && t("terms.aCover", { amount: formatMoney(perCover, currency) }),
		percent > 0 && t("terms.ofBill", { percent }),
	];
	return rates.filter(Boolean).join(" + ") || t("terms.nothing");
}
