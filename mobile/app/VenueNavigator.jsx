// The screens of a venue's staff. A hostess has no route to a manager's.
import { BookingDetail } from "../components/booking-detail";
import { IncomingCall } from "../components/calls";
import GuestCard from "../components/screens/GuestCard";
import ReservationForm from "../components/screens/ReservationForm";
import Settings from "../components/screens/Settings";
import { AlsoFloating } from "../components/ui/FloatingLayer";
import { useKeptDays } from "../hooks/useKeptDays";
import { useVenue } from "../hooks/useVenue";
import HomeTabs from "./HomeTabs";
import { lazyScreen } from "./lazyScreen";
import { linking } from "./linking";
import Navigation, { Stack } from "./Navigation";

// The managers' screens stay out of the first load. They come as one file, since the bundler would move
// what several files share back into it.
const managerScreen = (name) =>
	lazyScreen(name, async () => (await import("../components/screens/manager"))[name]);

// Only this screen drags, so the others do not wait for the gesture library.
const HallEditor = lazyScreen(
	"HallEditor",
	async () => (await import("../components/screens/manager/HallEditor")).default,
);

const FOR_ALL = { Home: HomeTabs, ReservationForm, GuestCard };
const FOR_MANAGERS = {
	...Object.fromEntries(
		["Calls", "Statistics", "Reports", "PartnerReport", "Partner", "Import"].map((name) => [
			name,
			managerScreen(name),
		]),
	),
	HallEditor,
	Settings,
};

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
