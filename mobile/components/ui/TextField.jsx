// `kind` picks the keypad. `spokenLabel` is for a field whose meaning is plain from its place.
import { TextInput } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import Field from "./Field";
import { inputStylesFor } from "./inputStyles";
import { selectOnFocus } from "./selectOnFocus";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };
const KINDS = {
	name: { autoCapitalize: "words", autoCorrect: false },
	phone: { inputMode: "tel" },
	email: { inputMode: "email", autoComplete: "email", ...VERBATIM },
	url: { inputMode: "url", ...VERBATIM },
	code: { inputMode: "numeric", autoComplete: "one-time-code" },
	number: { inputMode: "numeric" },
	// A number pad has no colon, so 1930 is read as 19:30.
	time: { inputMode: "numeric" },
	verbatim: VERBATIM,
	lines: { multiline: true },
};
const TYPED_OVER = ["number", "time"];

export default function TextField({
	kind,
	label,
	spokenLabel = label,
	value,
	onChange,
	error,
	hint,
	fills,
	...props
}) {
	const theme = useTheme();
	const styles = useStyles(inputStylesFor);
	return (
		<Field label={label} error={error} hint={hint} fills={fills}>
			<TextInput
				aria-label={spokenLabel}
				aria-invalid={Boolean(error)}
				autoComplete="off"
				value={String(value ?? "")}
				onChangeText={onChange}
				placeholderTextColor={theme.muted}
				keyboardAppearance={theme.isDark ? "dark" : "light"}
				style={[styles.box, styles.text, kind === "lines" && styles.lines, error && styles.invalid]}
				{...KINDS[kind]}
				{...props}
				{...(TYPED_OVER.includes(kind) && selectOnFocus(props.onFocus))}
			/>
		</Field>
	);
}
