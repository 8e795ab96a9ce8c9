// A square button whose label is only spoken. `count` adds a red badge.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touch from "./Touch";

export default function IconButton({ icon, label, tone, count, isBare, writes, disabled, ...props }) {
	const styles = useStyles(stylesFor);
	const isOffline = useIsOffline();
	return (
		<Touch
			aria-label={label}
			disabled={disabled || (writes && isOffline)}
			style={[styles.button, !isBare && styles.raised]}
			{...props}
		>
			<Icon name={icon} size={20} tone={tone} />
			<CountBadge count={count} />
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.sm },
		raised: { backgroundColor: theme.raised, borderWidth: 1, borderColor: theme.border },
	});
