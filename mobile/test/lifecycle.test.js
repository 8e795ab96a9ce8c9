// The app as a phone starts it, puts it away and signs it out.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { AppState } from "react-native";
import { POLL_MS } from "../constants/tokens";
import { queryClient } from "../src/config/queryClient";
import { showToast } from "../src/stores/useOverlayStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import { find, openHouse, tap, withServer } from "./support/app";

const server = withServer();
const send = globalThis.fetch;
afterEach(() => (globalThis.fetch = send));

const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function startWithAda(email) {
	const house = await openHouse(server, email);
	await house.seatNow({ guestName: "Ada Example" });
	await house.start();
	await find("button", / · Ada Example/);
	await waitFor(async () => expect(await stored()).toContain("Ada Example"));
	return house;
}

test("started with no server, it shows the kept book, changes nothing, and catches up later", async () => {
	const house = await startWithAda("offline@example.com");
	cleanup();
	queryClient.clear();
	useSessionStore.setState({ isRestored: false, token: null });
	globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
	await house.seatNow({ guestName: "Ben Sample", tableIds: [house.tables.T1] });

	await house.start();
	await screen.findByText("Offline");
	await find("button", / · Ada Example/);
	expect(screen.queryByText(/Ben Sample/)).toBeNull();
	expect(await find("button", "Add a booking")).toBeDisabled();

	globalThis.fetch = send;
	await find("button", / · Ben Sample/);
	expect(await find("button", "Add a booking")).toBeEnabled();
});

test("in the background it stops asking, and on its return it catches up", async () => {
	const house = await startWithAda("background@example.com");
	const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
	const moveTo = (state) => act(async () => listeners.at(-1)[1](state));
	await moveTo("background");
	await pause(POLL_MS.book);

	globalThis.fetch = jest.fn(send);
	await house.seatNow({ guestName: "Ben Sample", tableIds: [house.tables.T1] });
	await pause(POLL_MS.book * 1.5);
	expect(globalThis.fetch).not.toHaveBeenCalled();

	await moveTo("active");
	expect(globalThis.fetch).toHaveBeenCalled();
	await find("button", / · Ben Sample/);
});

test("signing out leaves no guest and no token, even of a reply that was on its way", async () => {
	const house = await startWithAda("wipe@example.com");
	let deliver;
	const delivered = new Promise((resolve) => (deliver = resolve));
	globalThis.fetch = async (address, request) => {
		const reply = await send(address, request);
		if (address.includes("/reservations")) await delivered;
		return reply;
	};
	await house.seatNow({ guestName: "Ben Sample", tableIds: [house.tables.T1] });
	await act(async () => void queryClient.invalidateQueries());
	await tap("Menu", "tab");
	act(() => showToast("error", "Ada Example was not saved"));
	await tap("Sign out");
	await find("button", "Send me a code");
	expect(screen.queryByText(/Ada Example/)).toBeNull();
	deliver();
	await pause(500);

	expect(await AsyncStorage.getAllKeys()).toEqual(["preferences"]);
	expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/Ada Example|Ben Sample/);
	expect(await getItemAsync("token")).toBeNull();
	expect((await house.manager.get("/me")).status).toBe(401);
});
