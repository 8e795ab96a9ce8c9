// What staff should know before they answer an online request. `onRead` asks them to say that they have.
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { describeGuestChange } from "../../utils/guestChange";
import { Banner, Button } from "../ui";

export default function RequestNotes({ booking, onRead }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { guestChange, possibleDuplicateOf } = booking;
	const news = guestChange ? describeGuestChange(guestChange, venue) : { title: t("inbox.justChanged") };
	return (
		<>
			{(guestChange || onRead) && (
				<Banner {...news}>{onRead && <Button label={t("inbox.read")} onPress={onRead} />}</Banner>
			)}
			{possibleDuplicateOf && (
				<Banner icon="repeat" title={t("inbox.duplicate")} message={t("inbox.duplicateHint")}>
					<Button
						kind="secondary"
						label={t("inbox.openOther")}
						onPress={() => openBookingById(possibleDuplicateOf)}
					/>
				</Banner>
			)}
		</>
	);
}
