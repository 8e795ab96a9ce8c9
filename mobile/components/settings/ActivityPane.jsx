// The activity log as sentences, by staff member and date.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList } from "../../hooks/usePagedList";
import { usePeriod } from "../../hooks/usePeriod";
import { useStaffNames } from "../../hooks/useStaffNames";
import { activityQuery, staffQuery } from "../../services/staff";
import { ActivityRow } from "../bookings";
import { PeriodPicker } from "../calendar";
import { Choices, EmptyState, List, Stack } from "../ui";

export default function ActivityPane() {
	const { t } = useTranslation();
	const { data: staff = [] } = useQuery(staffQuery);
	const staffName = useStaffNames();
	const periodState = usePeriod(["today", "week"]);
	const [staffId, setStaffId] = useState(null);
	const { period } = periodState;
	const activity = usePagedList(activityQuery({ ...period, staffId }), { enabled: Boolean(period) });

	const people = [
		{ value: null, label: t("activity.everyone") },
		...staff.map(({ id, name }) => ({ value: id, label: name })),
	];
	const header = (
		<Stack gap={8}>
			<PeriodPicker state={periodState} />
			<Choices
				scrolls
				label={t("settings.staff.title")}
				options={people}
				value={staffId}
				onChange={setStaffId}
			/>
		</Stack>
	);
	return (
		<List
			query={activity}
			items={period ? activity.data : []}
			header={header}
			renderRow={(entry) => <ActivityRow entry={entry} staffName={staffName} />}
			empty={period && <EmptyState icon="time-outline" title={t("activity.empty")} />}
		/>
	);
}
