// An icon and a line of text. Nothing is drawn without text.
import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

export default function Fact({ icon, children, variant = "body" }) {
	if (!children) return null;
	return (
		<Stack isRow gap={8}>
			<Icon name={icon} size={16} />
			<Text variant={variant} selectable style={styles.text}>
				{children}
			</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({ text: { flex: 1 } });
