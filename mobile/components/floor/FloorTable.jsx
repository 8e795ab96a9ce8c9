// A table during service: free, booked soon or seated, in colour and in words.
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { formatTime, joinFacts, partyName } from "../../utils/format";
import { Touch } from "../ui";
import TableShape, { placeOf } from "./TableShape";

const ROOM_FOR_LONG_WORDS = 84;

export default function FloorTable({ table, scale, state, booking, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue } = useVenue();
	const time = booking && formatTime(state === "seated" ? booking.endAt : booking.startAt, venue);
	const until = time && t("floor.until", { time });
	const details = {
		free: [t("table.seats", table), until],
		soon: [time, booking && partyName(booking)],
		seated: [booking && partyName(booking), until],
	}[state];
	const word = t(`tableState.${state}`);
	const shownWord = state === "soon" && table.w * scale < ROOM_FOR_LONG_WORDS ? t("floor.soonShort") : word;
	return (
		<Touch
			aria-label={joinFacts(table.label, word, ...details)}
			onPress={onPress}
			style={placeOf(table, scale)}
		>
			<TableShape table={table} scale={scale} color={theme.table[state]} lines={[shownWord, ...details]} />
		</Touch>
	);
}
