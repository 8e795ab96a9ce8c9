import { formatPhone } from "@reservation-book/rules";
import { t } from "../src/config/i18n";

/** A call's `title`, and its `number` when that is not the title already. */
export function callerName({ partner, guestName, phone, guestDeleted }) {
	const [name, number] = [partner?.name ?? guestName, phone && formatPhone(phone)];
	if (guestDeleted) return { title: t("booking.deletedGuest") };
	return name ? { title: name, number } : { title: number ?? t("call.unknown") };
}
