import { isActive } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { deleteGuest } from "../../services/guests";
import { backupsQuery } from "../../services/venue";
import { queryClient } from "../../src/config/queryClient";
import { askFirst, showToast } from "../../src/stores/useOverlayStore";
import { cardName, formatMoment } from "../../utils/format";
import { Button } from "../ui";

/** `bookings` are the guest's latest, which hold any upcoming ones. */
export default function DeleteGuestButton({ guest, bookings, onDeleted }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { now } = useMoment();

	const erase = useAction(async () => {
		const { keptDays } = await queryClient.fetchQuery(backupsQuery);
		const upcoming = bookings.filter((booking) => isActive(booking) && booking.endAt > now).reverse();
		const consequences = [
			t("guest.deleteHint"),
			upcoming.length > 0 &&
				t("guest.deleteUpcoming", {
					times: upcoming.map(({ startAt }) => formatMoment(startAt, venue)).join("; "),
				}),
			guest.listStatus === "black" && t("guest.deleteBlacklist"),
			keptDays ? t("guest.deleteDailyBackups", { days: keptDays }) : t("guest.deleteOtherBackups"),
		];
		const title = t("common.askDelete", { name: cardName(guest) });
		if (
			!(await askFirst({
				title,
				message: consequences.filter(Boolean).join("\n\n"),
				label: t("common.delete"),
			}))
		)
			return;
		await deleteGuest(guest.id);
		onDeleted();
		queryClient.removeQueries({ queryKey: ["guestByPhone"] });
		showToast("success", t("guest.deleted"));
	});

	return (
		<Button
			writes
			kind="danger"
			icon="trash"
			label={t("guest.delete")}
			disabled={!bookings || erase.isRunning}
			onPress={erase.run}
		/>
	);
}
