// Holidays and days with hours of their own. Each is saved by itself, apart from the venue's form.
import { pairsOf } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { joinFacts, namePeriod } from "../../utils/format";
import { latestOf } from "../../utils/formEdits";
import { Button, Card, ListRow, Text } from "../ui";
import SpecialDayDialog from "./SpecialDayDialog";

const formatHours = (hours) =>
	pairsOf(hours)
		.map((period) => period.join("–"))
		.join(", ");

export default function SpecialDays({ onAffected }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { today } = useMoment();
	const [openDay, setOpenDay] = useState(null);
	const upcoming = venue.specialDays.filter(({ to }) => to >= today);

	function handleDone(affected) {
		setOpenDay(null);
		onAffected(affected);
	}

	return (
		<Card title={t("specialDays.title")}>
			{upcoming.map((day) => (
				<ListRow
					key={day.id}
					icon={day.hours ? "time-outline" : "ban"}
					title={namePeriod(day)}
					subtitle={joinFacts(day.hours ? formatHours(day.hours) : t("hours.closed"), day.reason)}
					onPress={() => setOpenDay(day)}
				/>
			))}
			{upcoming.length === 0 && <Text variant="small">{t("specialDays.hint")}</Text>}
			<Button writes kind="secondary" label={t("specialDays.add")} onPress={() => setOpenDay({})} />
			{openDay && (
				<SpecialDayDialog
					day={latestOf(openDay, venue.specialDays)}
					onDone={handleDone}
					onClose={() => setOpenDay(null)}
				/>
			)}
		</Card>
	);
}
