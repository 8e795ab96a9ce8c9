// A calendar date, or "", chosen with the system's picker.
import DateTimePicker from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { formatDate } from "../../utils/format";
import Button from "./Button";
import PickerField from "./PickerField";

export default function DateField({ value, onChange, isClearable, ...field }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const [isOpen, setIsOpen] = useState(false);

	// Android's picker is a dialog that has closed by now. iOS's stays under the field.
	function handlePick(event, picked) {
		if (Platform.OS === "android") setIsOpen(false);
		onChange(DateTime.fromJSDate(picked).toISODate());
	}

	return (
		<PickerField
			icon="calendar-outline"
			text={value ? formatDate(value) : t("select.choose")}
			onPress={() => setIsOpen(!isOpen)}
			{...field}
		>
			{isOpen && (
				<DateTimePicker
					mode="date"
					display={Platform.OS === "ios" ? "spinner" : "default"}
					themeVariant={theme.isDark ? "dark" : "light"}
					value={(value ? DateTime.fromISO(`${value}T12:00`) : DateTime.now()).toJSDate()}
					onValueChange={handlePick}
					onDismiss={() => setIsOpen(false)}
				/>
			)}
			{isClearable && Boolean(value) && (
				<Button kind="quiet" label={t("common.clear")} onPress={() => onChange("")} />
			)}
		</PickerField>
	);
}
