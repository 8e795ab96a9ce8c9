// Draws a `useSeating`: free tables first, taken ones last, and whatever stands in the way.
import { canJoin, occupantsOf, overlapMessage, seatsOf, tableNames } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { noRoomMessage } from "../../hooks/useSeating";
import { useVenue } from "../../hooks/useVenue";
import { partyName } from "../../utils/format";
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
	const { activeTables, halls } = venueData;
	const { free, best, tables, tableIds, partySize, problem, clashes, others } = seating;

	const rankOf = (table) =>
		!free.includes(table) ? 2000 : table.maxSeats >= partySize ? table.maxSeats : 1500 - table.maxSeats;
	const ranked = [...activeTables].sort((a, b) => rankOf(a) - rankOf(b));
	const shown = ranked.filter((table, at) => showsAll || at < SHOWN_AT_FIRST || tableIds.includes(table.id));
	const hallNameOf = (table) => halls.length > 1 && halls.find(({ id }) => id === table.hallId).name;

	const stillSeated = occupantsOf(
		{ tableIds: tables.filter((table) => !free.includes(table)).map(({ id }) => id) },
		others,
		moment,
	);
	const obstacle =
		(clashes.length > 0 && overlapMessage(clashes, venueData.venue, venueData.tables)) ||
		(tables.length > 0 && problem?.message) ||
		(stillSeated.length > 0 && t("seating.stillSeated", { names: stillSeated.map(partyName).join(", ") })) ||
		(seating.isLoaded && tables.length === 0 && noRoomMessage(seating));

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
						isTaken={!free.includes(table)}
						onPress={() => onChange(idsAfterTap(table, seating, isJoining))}
					/>
				))}
			</Stack>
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
