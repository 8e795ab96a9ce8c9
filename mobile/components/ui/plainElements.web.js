// react-native-web sets up touch and layout tracking for every text and view, which a screen pays by the hundred.
import { createElement } from "react";
import { StyleSheet } from "react-native";

// The names with an underscore mean nothing to a browser.
function element(
	tag,
	look,
	{ testID, accessible: _accessible, allowFontScaling: _scales, maxFontSizeMultiplier: _most, ...attributes },
) {
	const [className, style] = StyleSheet(look);
	return createElement(tag, { ...attributes, "data-testid": testID, className, style });
}

export function PlainText({ numberOfLines, selectable, style, ...props }) {
	const look = [
		styles.text$raw,
		numberOfLines === 1 && styles.oneLine,
		numberOfLines > 1 && [styles.clamped, { WebkitLineClamp: numberOfLines }],
		style,
		selectable && styles.selectable,
	];
	return element(props.role === "heading" ? "h1" : "div", look, { dir: "auto", ...props });
}

export const PlainView = ({ tag = "div", style, ...props }) => element(tag, [styles.view$raw, style], props);

// "$raw" makes a style one class, which any other overrides.
const styles = StyleSheet.create({
	text$raw: {
		display: "inline",
		position: "relative",
		boxSizing: "border-box",
		margin: 0,
		border: "0 solid black",
		font: "14px System",
		textAlign: "start",
		whiteSpace: "pre-wrap",
		wordWrap: "break-word",
	},
	view$raw: {
		display: "flex",
		flexDirection: "column",
		flexShrink: 0,
		alignContent: "flex-start",
		alignItems: "stretch",
		position: "relative",
		boxSizing: "border-box",
		minWidth: 0,
		minHeight: 0,
		zIndex: 0,
		margin: 0,
		padding: 0,
		backgroundColor: "transparent",
		border: "0 solid black",
	},
	oneLine: {
		maxWidth: "100%",
		overflow: "hidden",
		textOverflow: "ellipsis",
		whiteSpace: "nowrap",
		wordWrap: "normal",
	},
	clamped: { display: "-webkit-box", maxWidth: "100%", overflow: "clip", WebkitBoxOrient: "vertical" },
	selectable: { userSelect: "text" },
});
