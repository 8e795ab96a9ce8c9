// Opens the blocks that have not ended, or with none of them, the form for a new one in this hall.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { showToast } from "../../src/stores/useOverlayStore";
import { formatBlockSpan, nameBlocked } from "../../utils/blocks";
import { joinFacts } from "../../utils/format";
import { AffectedDialog } from "../bookings";
import { Button, Dialog, IconButton, ListRow, Stack, Text } from "../ui";
import AddBlockDialog from "./AddBlockDialog";
import BlockDialog from "./BlockDialog";

function BlockList({ blocks, onAdd, onClose }) {
	const { t } = useTranslation();
	const venueData = useVenue();
	const [openId, setOpenId] = useState(null);
	const open = blocks.find(({ id }) => id === openId);
	const add = <Button writes isLarge icon="add" label={t("blocks.add")} onPress={onAdd} />;
	return (
		<>
			<Dialog width={500} title={t("blocks.title")} footer={add} onClose={onClose}>
				{blocks.length === 0 && <Text tone="secondary">{t("blocks.none")}</Text>}
				<Stack gap={8}>
					{blocks.map((block) => (
						<ListRow
							key={block.id}
							icon="ban"
							title={nameBlocked(block.tableIds, venueData)}
							subtitle={joinFacts(formatBlockSpan(block, venueData.venue), block.reason)}
							onPress={() => setOpenId(block.id)}
						/>
					))}
				</Stack>
			</Dialog>
			{open && <BlockDialog block={open} onClose={() => setOpenId(null)} />}
		</>
	);
}

export default function BlocksButton({ hallId }) {
	const { t } = useTranslation();
	const { now } = useMoment();
	const blocks = useVenue().blocks.filter(({ endAt }) => endAt > now);
	const [step, setStep] = useState(null);
	const [affected, setAffected] = useState([]);
	const close = () => setStep(null);

	function handleAdded(bookings) {
		close();
		setAffected(bookings);
		showToast("success", t("blocks.added"));
	}

	return (
		<>
			<IconButton
				icon="ban"
				label={t("blocks.title")}
				onPress={() => setStep(blocks.length ? "list" : "add")}
			/>
			{step === "list" && <BlockList blocks={blocks} onAdd={() => setStep("add")} onClose={close} />}
			{step === "add" && <AddBlockDialog hallId={hallId} onAdded={handleAdded} onClose={close} />}
			{affected.length > 0 && <AffectedDialog bookings={affected} onClose={() => setAffected([])} />}
		</>
	);
}
