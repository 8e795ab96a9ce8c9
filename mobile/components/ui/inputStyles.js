import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";

/** The look of anything that holds a value. */
export const inputStylesFor = (theme) =>
	StyleSheet.create({
		box: {
			minHeight: 50,
			minWidth: 0,
			paddingHorizontal: 14,
			paddingVertical: 12,
			borderRadius: RADIUS.md,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.raised,
		},
		text: { fontSize: 16, color: theme.text, outlineColor: theme.accent },
		row: { flexDirection: "row", alignItems: "center", gap: 8 },
		lines: { minHeight: 76, textAlignVertical: "top" },
		invalid: { borderColor: theme.error },
	});
