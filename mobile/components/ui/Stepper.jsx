// A whole number with minus and plus, which can also be typed. Typed text is passed on for the form to judge.
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Field from "./Field";
import IconButton from "./IconButton";
import { inputStylesFor } from "./inputStyles";
import { selectOnFocus } from "./selectOnFocus";
import Stack from "./Stack";

export default function Stepper({ label, value, onChange, min = 1, max = Infinity, step = 1, ...field }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const input = useStyles(inputStylesFor);
	const number = Math.round(Number(value)) || 0;
	const moveBy = (change) => onChange(Math.min(max, Math.max(min, number + change)));
	return (
		<Field label={label} {...field}>
			<Stack isRow gap={0} style={[input.box, styles.well, field.error && input.invalid]}>
				<IconButton
					isBare
					icon="remove"
					label={t("stepper.less", { label })}
					disabled={number <= min}
					onPress={() => moveBy(-step)}
				/>
				<TextInput
					aria-label={label}
					inputMode="numeric"
					{...selectOnFocus()}
					value={String(value)}
					onChangeText={(text) => onChange(/^\d{1,9}$/.test(text) ? Number(text) : text)}
					style={[input.text, styles.value]}
				/>
				<IconButton
					isBare
					icon="add"
					label={t("stepper.more", { label })}
					disabled={number >= max}
					onPress={() => moveBy(step)}
				/>
			</Stack>
		</Field>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		well: { paddingHorizontal: 2, paddingVertical: 2 },
		value: {
			flex: 1,
			width: 0,
			minWidth: 44,
			minHeight: 44,
			padding: 0,
			textAlign: "center",
			fontSize: 20,
			fontWeight: "700",
			color: theme.accent,
		},
	});
