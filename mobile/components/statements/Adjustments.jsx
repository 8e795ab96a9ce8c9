// Corrections to closed periods, each with its reason. One opens its booking.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney } from "../../hooks/useMoney";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatDate, joinFacts } from "../../utils/format";
import { Button, ListRow, Stack, Text } from "../ui";

// A change of terms can correct every booking of a month.
const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function SumLine({ label, value, isTotal }) {
	return (
		<Stack wraps gap={8} style={styles.line} role="group" accessible aria-label={`${label}: ${value}`}>
			<Text variant={isTotal ? "strong" : "body"}>{label}</Text>
			<Text variant={isTotal ? "figure" : "strong"}>{value}</Text>
		</Stack>
	);
}

export default function Adjustments({ lines }) {
	const { t } = useTranslation();
	const money = useMoney();
	const [shown, setShown] = useState(FIRST_SHOWN);
	return (
		<>
			{lines.slice(0, shown).map((line, at) => (
				<ListRow
					key={at}
					title={joinFacts(`${line.amount > 0 ? "+" : ""}${money(line.amount)}`, line.guestName)}
					subtitle={joinFacts(
						formatDate(line.date),
						line.partnerRef,
						t("statement.title", { number: line.statementNumber }),
					)}
					onPress={() => openBookingById(line.reservationId)}
				>
					<Text variant="small" tone="text">
						{line.reason}
					</Text>
					<Text variant="small">
						{t("statement.wasAndIs", { was: money(line.was?.amount ?? 0), is: money(line.is?.amount ?? 0) })}
					</Text>
				</ListRow>
			))}
			{lines.length > shown && (
				<Button kind="quiet" label={t("common.showMore")} onPress={() => setShown(shown + MORE_SHOWN)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ line: { justifyContent: "space-between" } });
