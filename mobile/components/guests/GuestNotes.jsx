// Dated notes, allergies first and then the newest.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { notesQuery } from "../../services/notes";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatMoment, joinFacts } from "../../utils/format";
import { Button, Card, Icon, IconButton, NotLoaded, Stack, Text } from "../ui";
import NoteDialog from "./NoteDialog";

const ICONS = { allergy: "warning", preference: "heart", wish: "sparkles", other: "chatbox" };

const allergiesFirst = (a, b) => (b.kind === "allergy") - (a.kind === "allergy");

export default function GuestNotes({ guestId }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const notes = useLiveQuery(notesQuery(guestId));
	const [dialog, setDialog] = useState(null);
	const add = (
		<Button
			writes
			kind="secondary"
			icon="add"
			label={t("common.add")}
			aria-label={t("notes.add")}
			onPress={() => setDialog({ note: null })}
		/>
	);

	// A booking's wishes are changed on the booking.
	const actionFor = (note) =>
		note.reservationId ? (
			<IconButton
				isBare
				icon="chevron-forward"
				label={t("note.openBooking", note)}
				onPress={() => openBookingById(note.reservationId)}
			/>
		) : (
			<IconButton
				isBare
				writes
				icon="create-outline"
				label={t("note.correctThis", note)}
				onPress={() => setDialog({ note })}
			/>
		);

	return (
		<Card title={t("notes.title")} action={add}>
			{!notes.data && <NotLoaded query={notes} />}
			{notes.data?.length === 0 && <Text tone="secondary">{t("notes.empty")}</Text>}
			{[...(notes.data ?? [])].sort(allergiesFirst).map((note) => (
				<Stack key={note.id} isRow>
					<Icon name={ICONS[note.kind]} tone={note.kind === "allergy" ? "error" : "accent"} />
					<Stack fills gap={2}>
						<Text selectable>{note.text}</Text>
						<Text variant="caption">
							{joinFacts(t(`noteKind.${note.kind}`), formatMoment(note.createdAt, venue))}
						</Text>
					</Stack>
					{actionFor(note)}
				</Stack>
			))}
			{dialog && <NoteDialog guestId={guestId} note={dialog.note} onClose={() => setDialog(null)} />}
		</Card>
	);
}
