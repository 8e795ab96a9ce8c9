import { StyleSheet } from "react-native";

/** One style for each value of a property. The web works out an inline style again at every render. */
export function sharedStyle(property) {
	const styles = new Map();
	return (value) => {
		if (!styles.has(value)) styles.set(value, StyleSheet.create({ only: { [property]: value } }).only);
		return styles.get(value);
	};
}
