// The rest of what staff should know about a `useKnownGuest`, after its GuestWarnings.
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatVisits } from "../../utils/format";
import { Button, Fact, Stack } from "../ui";
import GuestBadges from "./GuestBadges";

const LATEST_NOTES = 2;

/** The wishes of `bookingId` are left out, as that booking shows them itself. */
export default function KnownGuest({ known, bookingId }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!known?.guest) return null;
	const { guestId, guest, hasFacts, hasFailed } = known;
	const notes = known.notes.filter(({ id, kind }) => id !== bookingId && kind !== "allergy");
	const latest = [
		...notes.filter(({ kind }) => kind === "preference"),
		...notes.filter(({ kind }) => kind !== "preference"),
	];
	// Pushed, so that a form that is open stays underneath with its contents.
	const openCard = () => navigation.dispatch(StackActions.push("GuestCard", { id: guestId }));
	return (
		<Stack gap={8}>
			<GuestBadges guest={guest} />
			<Fact variant="small" icon="person-circle-outline">
				{"noShows" in guest ? formatVisits(guest) : t("guest.visitCount", { count: guest.visits })}
			</Fact>
			{latest.slice(0, LATEST_NOTES).map(({ id, text }) => (
				<Fact key={id} variant="small" icon="heart-outline">
					{text}
				</Fact>
			))}
			{notes.length > LATEST_NOTES && (
				<Stack isRow>
					<Button
						kind="secondary"
						icon="chatbox"
						label={t("known.moreNotes", { count: notes.length - LATEST_NOTES })}
						onPress={openCard}
					/>
				</Stack>
			)}
			<Fact variant="small" icon="cloud-offline-outline">
				{hasFacts && hasFailed && t("known.lastKnown")}
			</Fact>
		</Stack>
	);
}
