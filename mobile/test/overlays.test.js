// Dialogs, with React Native's own TextInput in them.
import { act, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { dispatchCommand } from "react-native/Libraries/ReactNative/RendererProxy";
import { find, findField, ok, openHouse, tap, type, withServer } from "./support/app";

const server = withServer();

/** Types key by key, and returns each text that the app wrote back into the phone's field. */
async function correctionsWhileTyping(label, text) {
	await findField(label);
	dispatchCommand.mockClear();
	for (let length = 1; length <= text.length; length++) await type(label, text.slice(0, length));
	return dispatchCommand.mock.calls
		.filter(([, command]) => command === "setTextAndSelection")
		.map(([, , [, written]]) => written);
}

test("typing in a dialog is never undone", async () => {
	const house = await openHouse(server, "typing@example.com");
	await house.seatNow({ guestName: "Ada Example" });
	await house.start();
	await tap("Find a booking");
	expect(await correctionsWhileTyping(/^Name/, "ada")).toEqual([]);
	expect((await findField(/^Name/)).props.text).toBe("ada");

	dispatchCommand.mockClear();
	await tap(/^Clear/);
	expect(dispatchCommand).toHaveBeenCalledWith(expect.anything(), "setTextAndSelection", [3, "", -1, -1]);
	await tap("Close");

	await tap("Menu", "tab");
	await tap("Settings");
	await tap(/^Time zone/);
	expect(await correctionsWhileTyping("Search", "lisb")).toEqual([]);
	await find("button", /Lisbon/);
});

test("a table taken meanwhile says so, keeps the input and offers a free one", async () => {
	const house = await openHouse(server, "taken@example.com");
	await house.start();
	await tap("Add a booking");
	await type("Phone", "030 23125002");
	await type("Guest name", "Ben Sample");
	await tap("Next day");
	await type("Start time", "1900");
	await find("button", /^Save · .* 19:00 · T1$/);

	// A colleague's booking reaches the server just before this one.
	const send = globalThis.fetch;
	globalThis.fetch = async (address, request) => {
		if (request.method === "POST" && address.endsWith("/reservations")) {
			globalThis.fetch = send;
			const same = { ...JSON.parse(request.body), id: undefined };
			await ok(house.manager.post("/reservations", { ...same, guestName: "Ada", phone: "030 23125001" }));
		}
		return send(address, request);
	};
	await tap(/^Save · /);
	await screen.findAllByText(/^Table just taken/);
	expect((await findField("Guest name")).props.text).toBe("Ben Sample");

	await tap("Use T2");
	await tap(/^Save · .* T2$/);
	await find("button", /19:00 · Ben Sample/);
	expect((await ok(house.manager.get("/reservations?q=ben"))).items).toMatchObject([
		{ tableIds: [house.tables.T2] },
	]);
});

test("a dialog never covers the share sheet", async () => {
	const house = await openHouse(server, "sheet@example.com");
	const { guestId } = await house.seatNow({ guestName: "Ada Example", phone: "030 23125001" });
	const { version } = await ok(house.manager.get(`/guests/${guestId}`));
	await ok(house.manager.patch(`/guests/${guestId}`, { adConsent: true, version }));
	let closeSheet;
	shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
	await house.start();
	await tap("Guests", "tab");
	await tap(/^Export/);
	await tap("Export CSV");
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());

	// Android's sheet is an activity of its own, above every window of the app.
	const shownDialogs = Platform.OS === "ios" ? 0 : 1;
	await waitFor(() => expect(screen.queryAllByRole("button", { name: "Close" })).toHaveLength(shownDialogs));
	await act(async () => closeSheet());
	expect(await find("button", "Export CSV")).toBeOnTheScreen();
});
