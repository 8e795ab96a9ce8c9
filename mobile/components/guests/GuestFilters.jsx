// Chips that narrow and order the guest list. A second tap lifts a filter.
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { formatDay } from "../../utils/format";
import { Chip, Choices, Stack, Text } from "../ui";

const NOT_SEEN_DAYS = [30, 90, 180, 365];
const USUAL_NOT_SEEN_DAYS = 90;

/** The twelve months, starting with today's. */
const monthsFrom = (thisMonth) =>
	Array.from({ length: 12 }, (_, ahead) => {
		const value = ((thisMonth - 1 + ahead) % 12) + 1;
		return { value, label: formatDay(`2000-${String(value).padStart(2, "0")}-01`, "LLLL") };
	});

export default function GuestFilters({ value, onChange }) {
	const { t } = useTranslation();
	const { tags } = useVenue();
	const thisMonth = Number(useMoment().today.slice(5, 7));
	const { notSeenDays, birthdayMonth } = value;
	const change = (changes) => onChange({ ...value, ...changes });

	const chip = (filter, option, props) => (
		<Chip
			key={`${filter} ${props.label}`}
			role="checkbox"
			isChosen={value[filter] === option}
			onPress={() => change({ [filter]: value[filter] === option ? undefined : option })}
			{...props}
		/>
	);
	const choices = (filter, label, options) => (
		<Stack isRow gap={8}>
			<Text variant="small">{label}</Text>
			<Stack fills>
				<Choices
					scrolls
					label={label}
					options={options}
					value={value[filter]}
					onChange={(option) => change({ [filter]: option })}
				/>
			</Stack>
		</Stack>
	);
	// Those who came most often are the ones worth winning back, so they go first.
	const handleLapsed = () =>
		change(
			notSeenDays
				? { notSeenDays: undefined, sort: "name" }
				: { notSeenDays: USUAL_NOT_SEEN_DAYS, sort: "visits" },
		);

	return (
		<Stack gap={8}>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.chips}
			>
				{chip("notSeenDays", notSeenDays ?? USUAL_NOT_SEEN_DAYS, {
					icon: "hourglass-outline",
					label: t("guestList.lapsed"),
					onPress: handleLapsed,
				})}
				{chip("birthdayMonth", birthdayMonth ?? thisMonth, {
					icon: "gift-outline",
					label: t("guestList.birthdays"),
				})}
				{chip("listStatus", "white", { icon: "star", label: t("list.white") })}
				{chip("listStatus", "black", { icon: "ban", label: t("list.black") })}
				{tags.map(({ id, name, color }) => chip("tagId", id, { label: name, color }))}
			</ScrollView>
			{notSeenDays &&
				choices(
					"notSeenDays",
					t("guestList.notSeen"),
					NOT_SEEN_DAYS.map((days) => ({ value: days, label: t("guestList.days", { days }) })),
				)}
			{birthdayMonth && choices("birthdayMonth", t("guestList.month"), monthsFrom(thisMonth))}
			{choices("sort", t("guestList.sort"), [
				{ value: "name", label: t("common.name") },
				{ value: "visits", label: t("guestList.mostVisits") },
				{ value: "lastVisit", label: t("guestList.lastVisit") },
			])}
			{notSeenDays && <Text variant="small">{t("guestList.lapsedHint", { days: notSeenDays })}</Text>}
		</Stack>
	);
}

const styles = StyleSheet.create({ chips: { gap: 8 } });
