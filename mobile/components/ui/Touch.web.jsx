// A browser's own button, which takes keys by itself. index.html dims it while it is pressed.
import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../constants/tokens";
import { PlainView } from "./plainElements";

export default function Touch({ role = "button", style, disabled, onPress, ...props }) {
	function handleClick(event) {
		event.stopPropagation();
		onPress?.();
	}
	return (
		<PlainView
			tag="button"
			type="button"
			role={role}
			disabled={disabled}
			onClick={handleClick}
			style={[styles.target, style, disabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, cursor: "pointer", touchAction: "manipulation" },
	disabled: { opacity: 0.4, cursor: "auto" },
});
