// Offered when one other party has the tables that were chosen for this one.
import { occupantsOf, occupies } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { swapBookings } from "../../services/reservations";
import { showToast } from "../../src/stores/useOverlayStore";
import { joinFacts, partyName } from "../../utils/format";
import { Button, Text } from "../ui";

export default function SwapButton({ booking, seating, onDone }) {
	const { t } = useTranslation();
	const { tableLabels } = useVenue();
	const moment = useMoment();
	const stillSeated = occupies(booking, moment) ? occupantsOf(seating, seating.others, moment) : [];
	const [other, ...more] = new Set([...seating.clashes, ...stillSeated]);
	const gets = (party, { tableIds }) =>
		t("swap.gets", { name: partyName(party), tables: tableLabels(tableIds) });
	const result = other && joinFacts(gets(booking, other), gets(other, booking));

	const swap = useAction(async () => {
		await swapBookings(booking.id, {
			withId: other.id,
			version: booking.version,
			withVersion: other.version,
		});
		showToast("success", t("swap.done"), result);
		onDone();
	}, t("swap.notDone"));

	if (!other || more.length > 0 || other.tableIds.some((id) => booking.tableIds.includes(id))) return null;
	return (
		<>
			<Text variant="small" isCentred>
				{result}
			</Text>
			<Button
				writes
				kind="secondary"
				icon="swap-horizontal"
				label={t("swap.with", { name: partyName(other) })}
				isBusy={swap.isRunning}
				onPress={() => swap.run()}
			/>
		</>
	);
}
