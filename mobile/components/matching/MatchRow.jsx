// One party as each side has it. It opens our booking, if there is one.
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatDate, formatPeople, joinFacts } from "../../utils/format";
import { Badge, ListRow, Stack, Text } from "../ui";

const factsOf = ({ date, people }) => [date && formatDate(date), people !== null && formatPeople(people)];

export default function MatchRow({ theirs, ours, differences = [] }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const outcomes = {
		came: t("outcome.came"),
		noshow: t("status.noshow"),
		cancelled: t("status.cancelled"),
		open: t("match.open"),
	};
	const notes = {
		date: t("match.otherDate"),
		people: t("match.otherPeople"),
		outcome: t("match.oursIs", { outcome: outcomes[ours?.outcome] }),
		source: ours && t("match.otherSource", { source: ours.partner ?? t(`source.${ours.source}`) }),
		period: t("match.otherPeriod"),
		unreadable: t("match.unreadable"),
	};
	const badges = [
		...differences.map((kind) => notes[kind]),
		...(theirs?.repeats ? [t("match.repeats", { row: theirs.repeats })] : []),
	];
	const title = ours?.guestName ?? theirs?.name ?? t("booking.noName");
	return (
		<ListRow title={title} onPress={ours && (() => openBookingById(ours.id))}>
			{badges.length > 0 && (
				<Stack wraps gap={6}>
					{badges.map((label) => (
						<Badge key={label} color={theme.accent} label={label} />
					))}
				</Stack>
			)}
			{theirs && (
				<Text variant="small">
					{t("match.theirs", {
						row: theirs.row,
						facts: joinFacts(
							...factsOf(theirs),
							theirs.reference,
							theirs.name !== title && theirs.name,
							theirs.status,
						),
					})}
				</Text>
			)}
			{ours && (
				<Text variant="small">
					{t("match.ours", { facts: joinFacts(...factsOf(ours), ours.partnerRef, outcomes[ours.outcome]) })}
				</Text>
			)}
			{theirs?.problems.map(({ field, message }) => (
				<Text key={field} variant="small" color={theme.toneOf(theme.error).text}>
					{message}
				</Text>
			))}
		</ListRow>
	);
}
