// A screen's frame: safe areas, header, offline banner, and a footer that stays above the keyboard.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import IconButton from "./IconButton";
import OfflineBanner from "./OfflineBanner";
import Stack from "./Stack";
import Text from "./Text";

/** In a tab, the tab bar takes care of one safe area. `heading` replaces the title. */
export default function Screen({
	isTab,
	title,
	subtitle,
	heading,
	actions,
	footer,
	dataKey,
	onBack,
	children,
}) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const insets = useSafeAreaInsets();
	const navigation = useNavigation();
	const isOffline = useIsOffline();
	const { isPhone } = useScreenSize();
	const padding = {
		paddingTop: isTab && !isPhone ? 0 : insets.top,
		paddingBottom: isTab && isPhone ? 0 : insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	const handleBack = onBack ?? (!isTab && navigation.canGoBack() ? navigation.goBack : null);

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<View style={[styles.screen, padding]}>
				<Stack isRow gap={8} style={styles.header}>
					{handleBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={handleBack} />}
					<Stack fills gap={0}>
						{heading ?? (
							<Text variant="title" numberOfLines={2}>
								{title}
							</Text>
						)}
						{Boolean(subtitle) && (
							<Text variant="small" numberOfLines={1}>
								{subtitle}
							</Text>
						)}
					</Stack>
					{actions}
				</Stack>
				{isOffline && <OfflineBanner queryKey={dataKey} />}
				<View style={styles.body}>{children}</View>
				{footer && (
					<View style={styles.footer}>
						<View style={styles.footerContent}>{footer}</View>
					</View>
				)}
			</View>
		</KeyboardAvoidingView>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		screen: { flex: 1, backgroundColor: theme.page },
		header: { minHeight: 60, paddingHorizontal: 16, paddingVertical: 8 },
		body: { flex: 1 },
		footer: {
			paddingHorizontal: 16,
			paddingVertical: 12,
			borderTopWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		footerContent: { width: "100%", maxWidth: 640, alignSelf: "center", gap: 8 },
	});
