// A set of chips of which one is chosen. `options` are { value, label, icon?, color? }.
import { ScrollView, StyleSheet } from "react-native";
import Chip from "./Chip";
import Stack from "./Stack";

export default function Choices({ options, value, onChange, scrolls, label }) {
	const chips = (
		<Stack isRow wraps={!scrolls} gap={8} role="radiogroup" aria-label={label}>
			{options.map(({ value: option, ...chip }) => (
				<Chip key={String(option)} {...chip} isChosen={option === value} onPress={() => onChange(option)} />
			))}
		</Stack>
	);
	if (!scrolls) return chips;
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
		>
			{chips}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
