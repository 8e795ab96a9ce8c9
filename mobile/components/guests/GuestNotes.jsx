// Dated preferences and wishes, newest first.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { notesQuery } from "../../services/guests";
import { formatMoment, joinFacts } from "../../utils/format";
import { Button, Card, Icon, NotLoaded, Stack, Text } from "../ui";
import NoteDialog from "./NoteDialog";

const ICONS = { preference: "heart", wish: "sparkles", other: "chatbox" };

export default function GuestNotes({ guestId }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const notes = useLiveQuery(notesQuery(guestId));
	const [isAdding, setIsAdding] = useState(false);
	const add = (
		<Button
			writes
			kind="secondary"
			icon="add"
			label={t("common.add")}
			aria-label={t("notes.add")}
			onPress={() => setIsAdding(true)}
		/>
	);
	return (
		<Card title={t("notes.title")} action={add}>
			{!notes.data && <NotLoaded query={notes} />}
			{notes.data?.length === 0 && <Text tone="secondary">{t("notes.empty")}</Text>}
			{notes.data?.map(({ id, kind, text, createdAt }) => (
				<Stack key={id} isRow>
					<Icon name={ICONS[kind]} tone="accent" />
					<Stack fills gap={2}>
						<Text selectable>{text}</Text>
						<Text variant="caption">{joinFacts(t(`noteKind.${kind}`), formatMoment(createdAt, venue))}</Text>
					</Stack>
				</Stack>
			))}
			{isAdding && <NoteDialog guestId={guestId} onClose={() => setIsAdding(false)} />}
		</Card>
	);
}
