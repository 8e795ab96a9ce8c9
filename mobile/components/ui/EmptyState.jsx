// Says why there is nothing to show. Children are what to do next.
import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

export default function EmptyState({ icon, title, hint, children }) {
	return (
		<Stack style={styles.state}>
			<Icon name={icon} size={56} tone="muted" />
			<Text variant="heading" isCentred>
				{title}
			</Text>
			{Boolean(hint) && (
				<Text tone="secondary" isCentred>
					{hint}
				</Text>
			)}
			{children}
		</Stack>
	);
}

const styles = StyleSheet.create({
	state: {
		alignSelf: "center",
		alignItems: "center",
		maxWidth: 420,
		paddingVertical: 48,
		paddingHorizontal: 24,
	},
});
