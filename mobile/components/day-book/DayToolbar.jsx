// Which day is shown, and whether as a timeline or a list.
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useScreenSize } from "../../hooks/useScreenSize";
import { setPreferences } from "../../src/stores/usePreferencesStore";
import { DayStepper, WeekStrip } from "../calendar";
import { Segmented, Stack } from "../ui";

function DayToolbar({ date, view, onChangeDate }) {
	const { t } = useTranslation();
	const { isPhone, isWide, isShort } = useScreenSize();
	const views = [
		{ value: "timeline", icon: "time-outline", label: t("dayBook.timeline") },
		{ value: "list", icon: "list-outline", label: t("dayBook.list") },
	];
	return (
		<Stack isRow={isWide} gap={8} style={styles.toolbar}>
			<Stack isRow gap={8} fills={isWide}>
				<DayStepper date={date} onChange={onChangeDate} />
				<Segmented
					items={views}
					value={view}
					labels={isPhone ? "spoken" : "beside"}
					onChange={(bookView) => setPreferences({ bookView })}
					style={{ width: isPhone ? 100 : 220 }}
				/>
			</Stack>
			{!isShort && (
				<Stack fills={isWide}>
					<WeekStrip date={date} onChange={onChangeDate} />
				</Stack>
			)}
		</Stack>
	);
}

export default memo(DayToolbar);

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: 12, paddingBottom: 8 } });
