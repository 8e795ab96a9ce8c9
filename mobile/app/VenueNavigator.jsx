// The screens of a venue's staff. A hostess has no route to a manager's.
import { lazy } from "react";
import { BookingDetail } from "../components/booking-detail";
import { IncomingCall } from "../components/calls";
import GuestCard from "../components/screens/GuestCard";
import { Calls, Partner, PartnerReport, Reports, Statistics } from "../components/screens/manager";
import ReservationForm from "../components/screens/ReservationForm";
import Settings from "../components/screens/Settings";
import { AlsoFloating } from "../components/ui/FloatingLayer";
import { useKeptDays } from "../hooks/useKeptDays";
import { useVenue } from "../hooks/useVenue";
import HomeTabs from "./HomeTabs";
import { linking } from "./linking";
import Navigation, { Stack } from "./Navigation";

// Only this screen drags, so the gesture library stays out of the first load.
const HallEditor = lazy(() => import("../components/screens/manager/HallEditor"));

const FOR_ALL = { Home: HomeTabs, ReservationForm, GuestCard, Settings };
const FOR_MANAGERS = { Calls, Statistics, Reports, PartnerReport, Partner, HallEditor };

// Swiping back, which iOS 26 allows from anywhere, would take a drag away from its table.
const OPTIONS = { HallEditor: { gestureEnabled: false, fullScreenGestureEnabled: false } };

const incomingCall = <IncomingCall />;

function Alongside() {
	useKeptDays();
	return <BookingDetail />;
}

export default function VenueNavigator() {
	const screens = { ...FOR_ALL, ...(useVenue().isManager && FOR_MANAGERS) };
	return (
		<AlsoFloating value={incomingCall}>
			<Navigation linking={linking} alongside={<Alongside />}>
				{Object.entries(screens).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component} options={OPTIONS[name]} />
				))}
			</Navigation>
		</AlsoFloating>
	);
}
