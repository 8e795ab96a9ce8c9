// A pane that is one form. It tells Settings while it holds unsaved input.
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Page, SaveBar } from "../ui";
import { PAGE_WIDTH } from "../ui/Page";

export default function FormPane({ saving, onDirty, children }) {
	const { isDirty } = saving;
	useEffect(() => {
		onDirty(isDirty);
		return () => onDirty(false);
	}, [isDirty, onDirty]);
	return (
		<>
			<Page>{children}</Page>
			<View style={styles.bar}>
				<SaveBar saving={saving} />
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	bar: {
		width: "100%",
		maxWidth: PAGE_WIDTH,
		alignSelf: "center",
		paddingHorizontal: 16,
		paddingVertical: 12,
	},
});
