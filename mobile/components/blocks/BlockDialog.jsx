// One block, and the way to lift it. With `onBook`, its table can be used all the same.
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { liftBlock } from "../../services/blocks";
import { formatBlockSpan, nameBlocked } from "../../utils/blocks";
import { Button, Dialog, Fact, RemoveButton, Text } from "../ui";

export default function BlockDialog({ block, onBook, onClose }) {
	const { t } = useTranslation();
	const venueData = useVenue();
	const tables = nameBlocked(block.tableIds, venueData);
	const footer = (
		<>
			{onBook && <Button writes isLarge kind="secondary" label={t("blocks.useAnyway")} onPress={onBook} />}
			<RemoveButton
				label={t("blocks.lift")}
				question={t("blocks.askLift")}
				message={t("blocks.liftResult", { tables })}
				onRemove={() => liftBlock(block.id).then(onClose)}
			/>
		</>
	);
	return (
		<Dialog title={t("blocks.blocked")} footer={footer} onClose={onClose}>
			<Fact icon="grid-outline">{tables}</Fact>
			<Fact icon="time-outline">{formatBlockSpan(block, venueData.venue)}</Fact>
			<Fact icon="chatbox">{block.reason}</Fact>
			<Text variant="small">{t("blocks.meaning")}</Text>
		</Dialog>
	);
}
