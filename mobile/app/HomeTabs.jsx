import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { HomeBar } from "../components/home";
import DayBook from "../components/screens/DayBook";
import FloorPlan from "../components/screens/FloorPlan";
import Guests from "../components/screens/Guests";
import Menu from "../components/screens/Menu";
import WaitingList from "../components/screens/WaitingList";
import { useScreenSize } from "../hooks/useScreenSize";
import { useSessionStore } from "../src/stores/useSessionStore";
import { screenLayout } from "./Navigation";

const Tabs = createBottomTabNavigator();
const SCREENS = { DayBook, FloorPlan, WaitingList, Guests, Menu };

const tabBar = ({ state, navigation }) => (
	<HomeBar current={state.routes[state.index].name} onNavigate={navigation.navigate} />
);

export default function HomeTabs({ navigation }) {
	const { isPhone } = useScreenSize();

	useEffect(() => {
		if (!useSessionStore.getState().hasJustCreatedVenue) return;
		useSessionStore.setState({ hasJustCreatedVenue: false });
		navigation.navigate("HallEditor");
	}, [navigation]);

	return (
		<Tabs.Navigator
			tabBar={tabBar}
			screenLayout={screenLayout}
			screenOptions={{ headerShown: false, tabBarPosition: isPhone ? "bottom" : "top" }}
		>
			{Object.entries(SCREENS).map(([name, component]) => (
				<Tabs.Screen key={name} name={name} component={component} />
			))}
		</Tabs.Navigator>
	);
}
