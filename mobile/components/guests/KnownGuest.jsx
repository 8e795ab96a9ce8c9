// What staff should know about a guest while dealing with their booking.
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { notesQuery } from "../../services/guests";
import { formatVisits } from "../../utils/format";
import { Banner, Fact, Stack } from "../ui";
import GuestBadges from "./GuestBadges";

const LATEST_NOTES = 2;

/** The wishes of `bookingId` are left out, as that booking shows them itself. */
export default function KnownGuest({ guest, bookingId }) {
	const { t } = useTranslation();
	const notes = useQuery(notesQuery(guest.id)).data?.filter(({ id }) => id !== bookingId) ?? [];
	const latest = [
		...notes.filter(({ kind }) => kind === "preference"),
		...notes.filter(({ kind }) => kind !== "preference"),
	];
	return (
		<Stack gap={8}>
			{guest.listStatus === "black" && (
				<Banner tone="error" icon="ban" title={t("guest.blacklisted")} message={guest.listReason} />
			)}
			<GuestBadges guest={guest} />
			<Fact variant="small" icon="person-circle-outline">
				{formatVisits(guest)}
			</Fact>
			{latest.slice(0, LATEST_NOTES).map(({ id, text }) => (
				<Fact key={id} variant="small" icon="heart-outline">
					{text}
				</Fact>
			))}
		</Stack>
	);
}
