// One service day's bookings. `date` and `focusAt` are route parameters, so a form can lead here.
import {
	blocksOn,
	dateField,
	isExpectedOrCame,
	MINUTE,
	openingSpan,
	serviceDateOf,
	specialDayOn,
} from "@reservation-book/rules";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDayBookings } from "../../hooks/useDayBookings";
import { useMoment } from "../../hooks/useMoment";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useVenue } from "../../hooks/useVenue";
import { isOffline, useConnectionStore } from "../../src/stores/useConnectionStore";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { formatLoad, loadOf } from "../../utils/dayLoad";
import { formatTime, joinFacts } from "../../utils/format";
import { BlockDialog } from "../blocks";
import { Arrivals, DayToolbar, DayTools, EmptyDay, PeriodTotals, Timeline } from "../day-book";
import { NoTables } from "../floor";
import { Fab, NotLoaded, Screen, Text } from "../ui";

export default function DayBook({ navigation, route }) {
	const { t } = useTranslation();
	const { venue, activeTables, blocks } = useVenue();
	const [blockedSlot, setBlockedSlot] = useState(null);
	const { today } = useMoment();
	const { isPhone, isWide } = useScreenSize();
	const view = usePreferencesStore(({ bookView }) => bookView);
	const date = dateField.safeParse(route.params?.date).data ?? today;
	const { day, carriedOver, queryKey } = useDayBookings(date);
	const bookings = useMemo(() => day.data && [...carriedOver, ...day.data], [carriedOver, day.data]);
	// A party carried over counts for its own day.
	const expected = day.data?.filter(isExpectedOrCame);

	// Today is stored as no date, so that the book turns over by itself.
	const handleChangeDate = useCallback(
		(chosen) => navigation.setParams({ date: chosen === today ? undefined : chosen, focusAt: undefined }),
		[navigation, today],
	);
	const handleAdd = () => navigation.navigate("ReservationForm", { date });
	const bookSlot = useCallback(
		(table, startAt) =>
			navigation.navigate("ReservationForm", {
				date: serviceDateOf(startAt, venue),
				time: formatTime(startAt, venue),
				tableId: table.id,
			}),
		[navigation, venue],
	);
	const handlePressSlot = useCallback(
		(table, startAt) => {
			const [block] = blocksOn([table.id], { startAt, endAt: startAt + venue.slotStepMin * MINUTE }, blocks);
			if (block) setBlockedSlot({ block, table, startAt });
			else if (!isOffline(useConnectionStore.getState())) bookSlot(table, startAt);
		},
		[blocks, bookSlot, venue],
	);
	function handleBookBlocked() {
		setBlockedSlot(null);
		bookSlot(blockedSlot.table, blockedSlot.startAt);
	}

	function renderDay() {
		if (!day.data) return <NotLoaded query={day} offlineTitle={t("dayBook.notLoaded")} />;
		if (bookings.length === 0 && activeTables.length === 0) return <NoTables />;
		return (
			<>
				{bookings.length === 0 && <EmptyDay isCompact={view === "timeline"} onAdd={handleAdd} />}
				{view === "timeline" && (
					<Timeline
						date={date}
						bookings={bookings}
						focusAt={Number(route.params?.focusAt) || null}
						onPressSlot={handlePressSlot}
					/>
				)}
				{view === "list" && bookings.length > 0 && <Arrivals key={date} date={date} bookings={bookings} />}
			</>
		);
	}

	const heading = isPhone ? (
		<Text variant="display" role="heading" numberOfLines={1}>
			{venue.name}
		</Text>
	) : undefined;
	const closed = !openingSpan(date, venue) && t("dayBook.closed");
	const subtitle = joinFacts(
		closed,
		specialDayOn(date, venue)?.reason,
		expected && formatLoad(loadOf(expected)),
	);
	const totals = expected && <PeriodTotals date={date} bookings={expected} />;
	return (
		<Screen
			isTab
			title={t("screens.DayBook")}
			heading={heading}
			subtitle={subtitle || " "}
			dataKey={queryKey}
			actions={
				<>
					{isWide && totals}
					<DayTools />
				</>
			}
		>
			<DayToolbar date={date} view={view} onChangeDate={handleChangeDate} />
			{!isWide && totals}
			{renderDay()}
			{activeTables.length > 0 && (
				<Fab isDocked={view === "list"} label={t("dayBook.add")} onPress={handleAdd} />
			)}
			{blockedSlot && (
				<BlockDialog
					block={blockedSlot.block}
					onBook={handleBookBlocked}
					onClose={() => setBlockedSlot(null)}
				/>
			)}
		</Screen>
	);
}
