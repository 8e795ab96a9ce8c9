// A calendar date, or "", chosen with the system's picker.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { formatDate } from "../../utils/format";
import PickerField from "./PickerField";

export default function DateField({ value, onChange, ...field }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const [isOpen, setIsOpen] = useState(false);
	const picker = {
		mode: "date",
		value: (value ? DateTime.fromISO(`${value}T12:00`) : DateTime.now().startOf("day")).toJSDate(),
		onValueChange: (event, picked) => onChange(DateTime.fromJSDate(picked).toISODate()),
	};

	// As a component, Android's dialog would reopen and lose its place on every render.
	const handlePress = () =>
		Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setIsOpen(!isOpen);

	return (
		<PickerField
			icon="calendar-outline"
			text={value ? formatDate(value) : t("select.choose")}
			onPress={handlePress}
			{...field}
		>
			{isOpen && (
				<DateTimePicker {...picker} display="inline" themeVariant={theme.isDark ? "dark" : "light"} />
			)}
		</PickerField>
	);
}
