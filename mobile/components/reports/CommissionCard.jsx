// What a period is worth, with its working. Children say what comes next.
import { useMoney } from "../../hooks/useMoney";
import { useVenue } from "../../hooks/useVenue";
import { Card, Text } from "../ui";
import Working from "./Working";

export default function CommissionCard({ title, totals, children }) {
	const money = useMoney();
	const { currency } = useVenue().venue;
	return (
		<Card title={title} gap={8}>
			<Text variant="figure" selectable>
				{money(totals.amount)}
			</Text>
			<Working working={totals.working} currency={currency} />
			{children}
		</Card>
	);
}
