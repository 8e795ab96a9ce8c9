import { Platform } from "react-native";

function selectAtOnce({ target }) {
	target.select();
	// Safari drops a selection made during a tap, so it is made again unless typing has begun.
	const timer = setTimeout(() => target.matches(":focus") && target.select());
	target.addEventListener("input", () => clearTimeout(timer), { once: true });
}

/** Props that select an input's text on focus. react-native-web's own way swallows digits typed at once. */
export function selectOnFocus(onFocus) {
	if (Platform.OS !== "web") return { selectTextOnFocus: true, onFocus };
	return {
		onFocus(event) {
			selectAtOnce(event);
			onFocus?.(event);
		},
	};
}
