// A stack of screens in the app's theme, with what floats above them.
import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBoundary, FloatingLayer, Skeleton, TapShield } from "../components/ui";
import { DialogHost } from "../components/ui/DialogWindow";
import { InViewContext } from "../hooks/useIsInView";
import { useTheme } from "../hooks/useTheme";

export const Stack = createNativeStackNavigator();

function ScreenScope({ navigation, children }) {
	return (
		<InViewContext value={useIsFocused()}>
			<ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : null}>
				<Suspense fallback={<Skeleton />}>{children}</Suspense>
			</ErrorBoundary>
		</InViewContext>
	);
}

export const screenLayout = ({ navigation, children }) => (
	<ScreenScope navigation={navigation}>{children}</ScreenScope>
);

export default function Navigation({ linking, alongside, onStateChange, children }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const base = theme.isDark ? DarkTheme : DefaultTheme;
	const colors = { ...base.colors, background: theme.page, card: theme.card, primary: theme.accent };
	const documentTitle = { formatter: () => t("app.name") };
	return (
		<NavigationContainer
			theme={{ ...base, colors }}
			linking={linking}
			onStateChange={onStateChange}
			documentTitle={documentTitle}
		>
			<DialogHost>
				<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
					{children}
				</Stack.Navigator>
				{alongside}
				<FloatingLayer />
				<TapShield />
			</DialogHost>
		</NavigationContainer>
	);
}
