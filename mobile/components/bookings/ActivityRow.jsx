// One row of the activity log: who did what, when, and from what to what.
import { useVenue } from "../../hooks/useVenue";
import { describeAction, describeChanges } from "../../utils/describeChanges";
import { formatMoment } from "../../utils/format";
import { Card, Text } from "../ui";

export default function ActivityRow({ entry, staffName }) {
	const venueData = useVenue();
	const lines = describeChanges(entry, venueData);
	return (
		<Card gap={4}>
			<Text variant="caption">{formatMoment(entry.at, venueData.venue)}</Text>
			<Text variant="strong">{describeAction(entry, staffName)}</Text>
			{lines.length > 0 && <Text variant="small">{lines.join(entry.action === "edit" ? "\n" : " · ")}</Text>}
		</Card>
	);
}
