// Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../constants/tokens";

export default function Touch({ role = "button", style, disabled, onPress, ...props }) {
	return (
		<Pressable
			role={role}
			disabled={disabled}
			onPress={onPress && (() => onPress())}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 },
});
