import { t } from "../src/config/i18n";
import { ask } from "../src/stores/useOverlayStore";
import { partyName } from "../utils/format";

/**
 * Offers to credit the partner whose number an online request came with, as the request is taken on.
 * Resolves to the fields to send with the move, or to null when the user goes back.
 */
export async function askToCredit(booking, status, { partners, isManager, today }) {
	const isTakenOn =
		booking.source === "online" && booking.status === "pending" && ["confirmed", "seated"].includes(status);
	const partner = partners.find(({ phones, archived }) => !archived && phones.includes(booking.contactPhone));
	if (!isTakenOn || !partner || (!isManager && booking.serviceDate < today)) return {};
	return ask({
		title: t("credit.ask", { partner: partner.name }),
		message: t("credit.why", { name: partyName(booking), partner: partner.name }),
		choices: [
			{
				label: status === "seated" ? t("credit.seated") : t("credit.confirmed"),
				value: { partnerId: partner.id },
			},
			{ label: t("credit.keepOnline"), value: {}, kind: "secondary" },
		],
	});
}
