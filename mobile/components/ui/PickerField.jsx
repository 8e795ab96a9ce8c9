// Shows a value in an input's shape, and opens something to change it.
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Field from "./Field";
import Icon from "./Icon";
import { inputStylesFor } from "./inputStyles";
import Text from "./Text";
import Touch from "./Touch";

export default function PickerField({ text, icon = "chevron-down", onPress, children, ...field }) {
	const input = useStyles(inputStylesFor);
	return (
		<Field {...field}>
			<Touch
				aria-label={`${field.label}: ${text}`}
				onPress={onPress}
				style={[input.box, input.row, field.error && input.invalid]}
			>
				<Text numberOfLines={1} style={[input.text, styles.text]}>
					{text}
				</Text>
				<Icon name={icon} />
			</Touch>
			{children}
		</Field>
	);
}

const styles = StyleSheet.create({ text: { flex: 1 } });
