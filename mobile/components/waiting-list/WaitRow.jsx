import { useTranslation } from "react-i18next";
import { askIfBlacklisted } from "../../hooks/askIfBlacklisted";
import { useAction } from "../../hooks/useAction";
import { useMoment } from "../../hooks/useMoment";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { removeFromWaitlist } from "../../services/waitlist";
import { askFirst } from "../../src/stores/useOverlayStore";
import { formatElapsed, formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { marksOf } from "../../utils/guestMarks";
import { MarkLine } from "../guests";
import { Badge, Button, IconButton, ListRow, PhoneLink, Stack } from "../ui";

export default function WaitRow({ entry, onSeat }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue, partnerName, tagsOf } = useVenue();
	const { now, today } = useMoment();
	const { partySize, phone, wantedAt, addedAt, partnerId, partnerRef } = entry;
	const name = entry.guestName ?? t("deletedGuest");

	const remove = useAction(async () => {
		if (await askFirst({ title: t("common.askRemove", { name }), label: t("common.remove") }))
			await removeFromWaitlist(entry.id);
	});
	const actions = (
		<>
			<Button
				writes
				kind="seated"
				label={t("moves.seated")}
				aria-label={t("waiting.seat", { name: partyName(entry) })}
				onPress={async () => (await askIfBlacklisted(entry)) && onSeat()}
			/>
			<IconButton
				writes
				icon="trash-outline"
				label={t("waiting.remove", { name })}
				disabled={remove.isRunning}
				onPress={remove.run}
			/>
		</>
	);
	return (
		<ListRow
			title={name}
			subtitle={joinFacts(
				formatPeople(partySize),
				wantedAt && t("waiting.wants", { time: formatTime(wantedAt, venue) }),
			)}
			actions={actions}
		>
			<MarkLine {...marksOf(entry, { today, tagsOf })} />
			<Stack wraps gap={6}>
				<Badge
					icon="hourglass"
					color={theme.status.pending}
					label={t("waiting.waited", { time: formatElapsed(now - addedAt) })}
				/>
				{partnerId && (
					<Badge
						icon="business-outline"
						color={theme.accent}
						label={joinFacts(partnerName(partnerId), partnerRef)}
					/>
				)}
				<PhoneLink phone={phone} />
			</Stack>
		</ListRow>
	);
}
