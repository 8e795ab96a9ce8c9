// Chooses between Sign-in, Venue Setup and the app itself.
import { useQuery } from "@tanstack/react-query";
import SignIn from "../components/screens/SignIn";
import Starting from "../components/screens/Starting";
import VenueSetup from "../components/screens/VenueSetup";
import { POLL_MS } from "../constants/tokens";
import { VenueContext } from "../hooks/useVenue";
import { useVenueData } from "../hooks/useVenueData";
import { meQuery } from "../services/account";
import { useSessionStore } from "../src/stores/useSessionStore";
import Navigation, { Stack } from "./Navigation";
import VenueNavigator from "./VenueNavigator";

const onlyScreen = (name, component) => (
	<Navigation key={name}>
		<Stack.Screen name={name} component={component} />
	</Navigation>
);

function AtVenue({ me }) {
	const venueData = useVenueData(me.data ?? {});
	if (!venueData.data) return <Starting error={me.error ?? venueData.error} />;
	return (
		<VenueContext value={venueData.data}>
			<VenueNavigator />
		</VenueContext>
	);
}

function SignedIn() {
	const me = useQuery({ ...meQuery, refetchInterval: POLL_MS.book });
	if (me.data && !me.data.venue) return onlyScreen("VenueSetup", VenueSetup);
	return <AtVenue key={me.data?.venue.id} me={me} />;
}

export default function SessionGate() {
	const token = useSessionStore((session) => session.token);
	return token ? <SignedIn key={token} /> : onlyScreen("SignIn", SignIn);
}
