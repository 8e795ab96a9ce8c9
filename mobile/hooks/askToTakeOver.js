import { formatPhone } from "@reservation-book/rules";
import { t } from "../src/config/i18n";
import { ask } from "../src/stores/useOverlayStore";

export const clashTitle = ({ phone }) => t("sharedNumber.title", { phone: formatPhone(phone) });

export const clashCard = ({ guestName: name }) =>
	name ? t("sharedNumber.onCard", { name }) : t("sharedNumber.onNamelessCard");

/** Asks to move a number from a guest card to a partner. Resolves to an item of `takeOver`, or null. */
export function askToTakeOver(clash) {
	const { phone, bookings, uncredited, cardStays } = clash;
	const choice = (label, credit, kind) => ({ label, kind, value: { phone, credit } });
	return ask({
		title: clashTitle(clash),
		message: [
			clashCard(clash),
			t("sharedNumber.leaving", { count: bookings }),
			cardStays ? t("sharedNumber.cardStays") : t("sharedNumber.cardGoes"),
		].join(" "),
		choices:
			uncredited > 0
				? [
						choice(t("sharedNumber.moveAndCredit", { count: uncredited }), true),
						choice(t("sharedNumber.moveOnly"), false, "secondary"),
					]
				: [choice(t("sharedNumber.move"), false)],
	});
}
