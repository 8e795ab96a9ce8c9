// Draws a `useSeating`: free tables first, taken ones last, and whatever stands in the way.
import { blocksOn, canJoin, occupantsOf, overlapMessage, seatsOf, tableNames } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { noRoomMessage } from "../../hooks/useSeating";
import { useTableChange } from "../../hooks/useTableChange";
import { useVenue } from "../../hooks/useVenue";
import { formatTime, joinFacts, partyName } from "../../utils/format";
import { Banner, Button, Chip, Field, Stack } from "../ui";
import TableTile from "./TableTile";

const SHOWN_AT_FIRST = 12;

function idsAfterTap(table, { tables, tableIds, partySize, isAutomatic }, isJoining) {
	if (tableIds.includes(table.id)) {
		return (isAutomatic && !isJoining) || tables.length === 1
			? [table.id]
			: tableIds.filter((id) => id !== table.id);
	}
	const needsMoreSeats =
		!isAutomatic && table.maxSeats < partySize && seatsOf(tables, "maxSeats") < partySize;
	return isJoining || (needsMoreSeats && canJoin([...tables, table])) ? [...tableIds, table.id] : [table.id];
}

export default function TableChooser({ seating, error, onChange }) {
	const { t } = useTranslation();
	const venueData = useVenue();
	const moment = useMoment();
	const [isJoining, setIsJoining] = useState(false);
	const [showsAll, setShowsAll] = useState(false);
	const { activeTables, halls, venue, blocks } = venueData;
	const { free, blocked, due, best, tables, tableIds, partySize, problem, clashes, others } = seating;

	const change = useTableChange(seating);

	function cautionOf(table) {
		if (blocked.includes(table)) return t("blocks.blocked");
		return due.has(table) ? t("choice.due", { time: formatTime(due.get(table).startAt, venue) }) : undefined;
	}
	const isTaken = (table) => !free.includes(table) && !blocked.includes(table) && !due.has(table);
	function rankOf(table) {
		if (!free.includes(table)) return isTaken(table) ? 3000 : 2000;
		if (table.maxSeats < partySize) return 1900 - table.maxSeats;
		return table.maxSeats + (due.has(table) ? 600 : 0);
	}
	const ranks = new Map(activeTables.map((table) => [table, rankOf(table)]));
	const ranked = [...activeTables].sort((a, b) => ranks.get(a) - ranks.get(b));
	const shown = ranked.filter((table, at) => showsAll || at < SHOWN_AT_FIRST || tableIds.includes(table.id));
	const hallNameOf = (table) => halls.length > 1 && halls.find(({ id }) => id === table.hallId).name;

	const stillSeated = occupantsOf({ tableIds: tables.filter(isTaken).map(({ id }) => id) }, others, moment);
	const obstacle =
		(clashes.length > 0 && overlapMessage(clashes, venue, venueData.tables)) ||
		(tables.length > 0 && problem?.message) ||
		(stillSeated.length > 0 && t("seating.stillSeated", { names: stillSeated.map(partyName).join(", ") })) ||
		(seating.isLoaded && tables.length === 0 && noRoomMessage(seating));

	const outOfUse = tables.filter((table) => blocked.includes(table));
	const reasons = new Set(blocksOn(tableIds, seating.stay, blocks).map(({ reason }) => reason));
	const warnings = [
		...tables
			.filter((table) => due.has(table) && !free.includes(table))
			.map((table) => {
				const next = due.get(table);
				return t("choice.dueWarning", {
					name: partyName(next),
					table: table.label,
					time: formatTime(next.startAt, venue),
				});
			}),
		outOfUse.length > 0 &&
			t("choice.blockedWarning", { tables: joinFacts(tableNames(outOfUse), ...reasons) }),
	].filter(Boolean);

	return (
		<Field label={t("booking.table")} error={error}>
			{Boolean(obstacle) && (
				<Banner tone="error" message={obstacle}>
					{best && (
						<Button
							kind="secondary"
							label={t("seating.use", { tables: tableNames(best) })}
							onPress={() => onChange(best.map(({ id }) => id))}
						/>
					)}
				</Banner>
			)}
			<Stack wraps gap={8}>
				{shown.map((table) => (
					<TableTile
						key={table.id}
						table={table}
						hallName={hallNameOf(table)}
						isChosen={tableIds.includes(table.id)}
						isTaken={isTaken(table)}
						caution={cautionOf(table)}
						onPress={() => onChange(idsAfterTap(table, seating, isJoining))}
					/>
				))}
			</Stack>
			{warnings.length > 0 && <Banner message={warnings.join(" ")} />}
			{Boolean(change) && <Banner tone="info" message={change} />}
			<Stack wraps gap={8}>
				{activeTables.some(({ combinable }) => combinable) && (
					<Chip
						role="checkbox"
						icon="link"
						label={t("seating.join")}
						isChosen={isJoining}
						onPress={() => setIsJoining(!isJoining)}
					/>
				)}
				{shown.length < ranked.length && (
					<Chip label={t("seating.showAll", { count: ranked.length })} onPress={() => setShowsAll(true)} />
				)}
			</Stack>
		</Field>
	);
}
