// Renders the whole app against a server of the test file's own.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { notifyManager } from "@tanstack/react-query";
import { setItemAsync } from "expo-secure-store";
import App from "../../app/App";
import { endSession, useSessionStore } from "../../src/stores/useSessionStore";

export const { ok, openVenue, signIn, everyDay } = globalThis.host;

// Node's fetch accepts only its own kind of abort signal.
for (const name of ["fetch", "AbortController"]) {
	Object.defineProperty(globalThis, name, {
		value: globalThis.host[name],
		configurable: true,
		writable: true,
	});
}

notifyManager.setNotifyFunction((notify) => void act(notify));
configure({ asyncUtilTimeout: 30_000 });

export function withServer() {
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-"));
	const server = {};
	beforeAll(async () => Object.assign(server, await globalThis.host.startServer({ DATA_DIR: folder })));
	afterEach(async () => {
		await act(endSession);
		cleanup();
		useSessionStore.setState({ isRestored: false });
	});
	afterAll(async () => {
		await server.stop();
		fs.rmSync(folder, { recursive: true });
	});
	return server;
}

export async function startApp({ server, client } = {}) {
	const state = { chosenServer: server?.address ?? null, bookView: "list" };
	await AsyncStorage.setItem("preferences", JSON.stringify({ state, version: 0 }));
	if (client) await setItemAsync("token", client.token);
	render(<App />);
}

export const find = async (role, name) => (await screen.findAllByRole(role, { name })).at(-1);

export async function tap(name, role = "button") {
	await waitFor(() => expect(screen.getAllByRole(role, { name }).at(-1)).toBeEnabled());
	fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
}

export const findField = async (label) =>
	(await screen.findAllByLabelText(label)).findLast((element) => /TextInput/.test(element.type));

/** Sends what the phone's own field sends, so that React Native's TextInput does its part. */
export async function type(label, text) {
	const field = await findField(label);
	fireEvent(field, "change", { nativeEvent: { text, eventCount: field.props.mostRecentEventCount + 1 } });
}

/** A venue that never closes, with `start` to open the app as its manager. */
export async function openHouse(server, email) {
	const house = await openVenue(server, { email, venue: { hours: everyDay(["00:00", "00:00"]) } });
	const party = { partySize: 2, source: "walkin", tableIds: [house.tables.T2] };
	const seatNow = (fields) => ok(house.manager.post("/reservations", { ...party, ...fields }));
	return { ...house, seatNow, start: () => startApp({ server, client: house.manager }) };
}
