// A centred panel, or a bottom sheet on phones, that is open for as long as it is rendered.
// It steps aside, keeping its owner's state, while its screen is covered.
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS } from "../../constants/tokens";
import { useIsInView } from "../../hooks/useIsInView";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import DialogWindow from "./DialogWindow";
import Divider from "./Divider";
import IconButton from "./IconButton";
import Stack from "./Stack";
import Text from "./Text";

/** A `isTall` panel keeps its height while its contents change, as in a search. */
export default function Dialog({ title, subtitle, footer, isTall, width = 440, onClose, children }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const insets = useSafeAreaInsets();
	const { isPhone } = useScreenSize();
	const isInView = useIsInView();
	if (!isInView) return null;

	const placement = isPhone
		? [styles.sheet, { paddingBottom: insets.bottom }]
		: [styles.centred, { maxWidth: width }];
	return (
		<DialogWindow title={title} onClose={onClose}>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.scrim, isPhone && styles.atBottom, { paddingTop: insets.top }]}
			>
				<Pressable aria-hidden accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
				<View style={[styles.panel, placement, isTall && styles.tall]}>
					<Stack isRow style={styles.header}>
						<Stack fills gap={2}>
							<Text variant="title" numberOfLines={5}>
								{title}
							</Text>
							{Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
						</Stack>
						<IconButton isBare icon="close" label={t("common.close")} onPress={onClose} />
					</Stack>
					<Divider />
					<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
						{children}
					</ScrollView>
					{footer && (
						<Stack gap={8} style={styles.footer}>
							{footer}
						</Stack>
					)}
				</View>
			</KeyboardAvoidingView>
		</DialogWindow>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: theme.scrim },
		atBottom: { justifyContent: "flex-end" },
		outside: { position: "absolute", inset: 0, cursor: "auto", outlineWidth: 0 },
		panel: {
			width: "100%",
			maxHeight: "92%",
			overflow: "hidden",
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		centred: { borderRadius: RADIUS.xl },
		sheet: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
		tall: { height: "92%" },
		header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 12 },
		body: { gap: 16, padding: 16 },
		footer: { padding: 16, paddingVertical: 12, borderTopWidth: 1, borderColor: theme.border },
	});
