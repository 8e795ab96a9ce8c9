// A screen's scrolling body, centred on wide screens.
import { ScrollView, StyleSheet } from "react-native";

export const PAGE_WIDTH = 860;

export default function Page({ width = PAGE_WIDTH, style, children }) {
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { maxWidth: width }, style]}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { width: "100%", alignSelf: "center", gap: 16, padding: 16, paddingBottom: 32 },
});
