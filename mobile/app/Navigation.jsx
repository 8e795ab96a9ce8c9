// A stack of screens in the app's theme, with what floats above them.
import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBoundary, FloatingLayer, Question } from "../components/ui";
import { InViewContext, SubscribedContext } from "../hooks/useIsInView";
import { useTheme } from "../hooks/useTheme";
import { useOverlayStore } from "../src/stores/useOverlayStore";

export const Stack = createNativeStackNavigator();

function ScreenScope({ navigation, children }) {
	const isInView = useIsFocused();
	// Resting draws a screen again, which waits until the one that covers it is up.
	const wasInView = useDeferredValue(isInView);
	return (
		<InViewContext value={isInView}>
			<SubscribedContext value={isInView || wasInView}>
				<ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : null}>{children}</ErrorBoundary>
			</SubscribedContext>
		</InViewContext>
	);
}

export const screenLayout = ({ navigation, children }) => (
	<ScreenScope navigation={navigation}>{children}</ScreenScope>
);

function FloatingOverScreens() {
	const hasDialog = useOverlayStore(({ dialogIds }) => dialogIds.length > 0);
	return !hasDialog && <FloatingLayer />;
}

export default function Navigation({ linking, alongside, children }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const base = theme.isDark ? DarkTheme : DefaultTheme;
	const colors = { ...base.colors, background: theme.page, card: theme.card, primary: theme.accent };
	const documentTitle = { formatter: () => t("app.name") };
	return (
		<NavigationContainer theme={{ ...base, colors }} linking={linking} documentTitle={documentTitle}>
			<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
				{children}
			</Stack.Navigator>
			{alongside}
			<Question />
			<FloatingOverScreens />
		</NavigationContainer>
	);
}
