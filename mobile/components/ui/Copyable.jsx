// Text that someone has to carry elsewhere: an address, a secret, a command.
import { Platform, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Field from "./Field";
import Text from "./Text";
import { inputStylesFor } from "../ui/inputStyles";

export default function Copyable({ children, testID, ...field }) {
	const input = useStyles(inputStylesFor);
	return (
		<Field {...field}>
			<Text selectable testID={testID} variant="small" tone="text" style={[input.box, styles.code]}>
				{children}
			</Text>
		</Field>
	);
}

const styles = StyleSheet.create({
	code: { minHeight: 0, fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace" },
});
