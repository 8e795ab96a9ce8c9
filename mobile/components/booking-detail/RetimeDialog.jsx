// A Late or Extend that runs into another party: end sooner, move them, or take another table.
import { bestTables, durationProblem, toIso } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useSeating } from "../../hooks/useSeating";
import { useVenue } from "../../hooks/useVenue";
import { editBooking } from "../../services/reservations";
import { pauseTaps, showToast } from "../../src/stores/useOverlayStore";
import { formatPeople, formatSpan, formatTime, joinFacts, partyName } from "../../utils/format";
import { TableDialog } from "../bookings";
import { Banner, Button } from "../ui";

function MoveOtherButton({ other, wantedIds, onMoved }) {
	const { t } = useTranslation();
	const { tableLabels } = useVenue();
	const { id, version, serviceDate, partySize } = other;
	const { free } = useSeating({ id, date: serviceDate, visit: other, partySize });
	const elsewhere = free.filter((table) => !wantedIds.includes(table.id));
	const tableIds = bestTables(elsewhere, partySize)?.map((table) => table.id);
	const move = useAction(async () => {
		const moved = await editBooking(id, { tableIds, version });
		pauseTaps();
		onMoved(moved);
	});
	if (!tableIds) return null;
	return (
		<Button
			writes
			kind="secondary"
			label={t("retime.moveOther", { name: partyName(other), tables: tableLabels(tableIds) })}
			isBusy={move.isRunning}
			onPress={() => move.run()}
		/>
	);
}

export default function RetimeDialog({ booking, change, onClose }) {
	const { t } = useTranslation();
	const { venue, tableLabels } = useVenue();
	const { id, serviceDate, partySize } = booking;
	const edit = useBookingEdit(booking);
	const [moved, setMoved] = useState(null);

	async function save({ startAt, endAt }, place) {
		const saved = await edit({ startAt: toIso(startAt), endAt: toIso(endAt), ...place });
		showToast("success", t("retime.done", { name: partyName(saved), span: formatSpan(saved, venue) }));
		return saved;
	}
	const endSooner = useAction(({ visit, tableIds }) => save(visit, { tableIds }).then(onClose));

	function waysOut({ clashes, tableIds }) {
		if (clashes.length === 0) return null;
		const visit = { startAt: change.startAt, endAt: Math.min(...clashes.map(({ startAt }) => startAt)) };
		const gainsSomething = visit.startAt > booking.startAt || visit.endAt > booking.endAt;
		const [other] = clashes;
		return (
			<>
				{gainsSomething && !durationProblem(visit) && (
					<Button
						writes
						kind="secondary"
						label={t("retime.endSooner", {
							tables: tableLabels(tableIds),
							time: formatTime(visit.endAt, venue),
						})}
						isBusy={endSooner.isRunning}
						onPress={() => endSooner.run({ visit, tableIds })}
					/>
				)}
				{other.status !== "seated" && (
					<MoveOtherButton other={other} wantedIds={tableIds} onMoved={setMoved} />
				)}
			</>
		);
	}

	const tellOfMove = () =>
		moved && (
			<Banner
				tone="success"
				message={t("retime.movedOther", { name: partyName(moved), tables: tableLabels(moved.tableIds) })}
			/>
		);

	return (
		<TableDialog
			title={change.title}
			subtitle={joinFacts(partyName(booking), formatPeople(partySize))}
			party={{ id, date: serviceDate, visit: change, partySize, chosenIds: booking.tableIds }}
			explain={tellOfMove}
			waysOut={waysOut}
			saveLabel={({ tableIds }) =>
				t("retime.save", { span: formatSpan(change, venue), tables: tableLabels(tableIds) })
			}
			save={({ tableIds }, finishIds) => save(change, { tableIds, finishIds })}
			onClose={onClose}
		/>
	);
}
