// Lays children out in a column, or a row, with a gap between them.
import { StyleSheet } from "react-native";
import { PlainView } from "./plainElements";
import { sharedStyle } from "./sharedStyle";

const gapOf = sharedStyle("gap");

export default function Stack({ isRow, wraps, fills, gap = 12, style, ...props }) {
	return (
		<PlainView
			style={[
				gapOf(gap),
				(isRow || wraps) && styles.row,
				wraps && styles.wraps,
				fills && styles.fills,
				style,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wraps: { flexWrap: "wrap" },
	fills: { flex: 1, minWidth: 0 },
});
