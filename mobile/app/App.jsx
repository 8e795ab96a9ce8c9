// The root: fonts, the stored session, and the providers that everything needs.
import "../src/config/i18n";
import { PlayfairDisplay_700Bold } from "@expo-google-fonts/playfair-display/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "../components/ui";
import { DISPLAY_FONT } from "../constants/tokens";
import { useDeviceWatch } from "../hooks/useDeviceWatch";
import { ThemeContext } from "../hooks/useTheme";
import { queryClient } from "../src/config/queryClient";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { restoreSession, useSessionStore } from "../src/stores/useSessionStore";
import { THEMES } from "../src/styles/themes";
import SessionGate from "./SessionGate";

export default function App() {
	const theme = THEMES[usePreferencesStore((preferences) => preferences.theme)];
	const isRestored = useSessionStore((session) => session.isRestored);
	const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: PlayfairDisplay_700Bold, ...Ionicons.font });
	useDeviceWatch();
	useEffect(() => void restoreSession(), []);

	return (
		<View style={[styles.root, { backgroundColor: theme.page }]}>
			<SafeAreaProvider>
				<QueryClientProvider client={queryClient}>
					<StatusBar style={theme.isDark ? "light" : "dark"} />
					<ThemeContext value={theme}>
						<ErrorBoundary>{isRestored && (isFontLoaded || fontError) && <SessionGate />}</ErrorBoundary>
					</ThemeContext>
				</QueryClientProvider>
			</SafeAreaProvider>
		</View>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
