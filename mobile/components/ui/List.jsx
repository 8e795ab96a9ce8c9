// A long list of row cards. With a paged `query` it loads more as the end comes near.
// One that `isDense` leaves no room for a floating button.
import { FlatList, StyleSheet } from "react-native";
import { FAB_CLEARANCE } from "./Fab";
import NotLoaded from "./NotLoaded";
import { PAGE_WIDTH } from "./Page";

export default function List({ query, items = query.data, renderRow, header, empty, isDense, ...props }) {
	const handleEndReached = () => query?.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();
	return (
		<FlatList
			data={items}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => renderRow(item)}
			ListHeaderComponent={header}
			ListEmptyComponent={items ? empty : <NotLoaded query={query} />}
			onEndReached={handleEndReached}
			initialNumToRender={7}
			windowSize={5}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.rows, isDense && styles.dense]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	rows: {
		width: "100%",
		maxWidth: PAGE_WIDTH,
		alignSelf: "center",
		gap: 10,
		padding: 16,
		paddingBottom: FAB_CLEARANCE,
	},
	dense: { gap: 4, paddingHorizontal: 12, paddingTop: 0, paddingBottom: 8 },
});
