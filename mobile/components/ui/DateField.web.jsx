// A calendar date, or "", in the browser's own date input.
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import Field from "./Field";
import { inputStylesFor } from "./inputStyles";

export default function DateField({ value, onChange, ...field }) {
	const theme = useTheme();
	const input = useStyles(inputStylesFor);
	return (
		<Field {...field}>
			{createElement("input", {
				type: "date",
				"aria-label": field.label,
				max: "9999-12-31",
				value,
				onChange: ({ target }) => onChange(target.value),
				style: [
					input.box,
					input.text,
					styles.native,
					field.error && input.invalid,
					{ colorScheme: theme.isDark ? "dark" : "light" },
				],
			})}
		</Field>
	);
}

const styles = StyleSheet.create({
	native: { boxSizing: "border-box", width: "100%", borderStyle: "solid", fontFamily: "System" },
});
