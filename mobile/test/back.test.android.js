// Android's Back takes away one thing at a time, from the top.
import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { find, findField, ok, openHouse, tap, type, withServer } from "./support/app";

const server = withServer();
const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
afterEach(() => expect(exitApp).not.toHaveBeenCalled());

const windows = () => screen.UNSAFE_root.findAllByType("Modal");
const titles = () => windows().map(({ props }) => props["aria-label"]);
const expectOpen = (...open) => waitFor(() => expect(titles()).toEqual(open));

// While a window is open, Android hands the key to it and not to the activity.
const pressBack = () =>
	act(async () => {
		if (windows().length > 0) windows().at(-1).props.onRequestClose({});
		else DeviceEventEmitter.emit("hardwareBackPress");
	});

test("a dialog over a booking closes first, then the booking", async () => {
	const house = await openHouse(server, "stacked@example.com");
	await house.seatNow({ guestName: "Ada Example" });
	await house.start();
	await tap(/ · Ada Example/);
	await tap("History");
	await expectOpen("Ada Example", "History");
	await pressBack();
	await expectOpen("Ada Example");
	await pressBack();
	await expectOpen();
});

test("a dialog with typed text asks first, and Back on the question keeps the text", async () => {
	await (await openHouse(server, "dialog@example.com")).start();
	await tap(/^Wait/, "tab");
	await tap(/^Add/);
	await type(/name/i, "Ada Example");
	const [form] = titles();
	await pressBack();
	await expectOpen(form, expect.stringMatching(/^Discard/));
	await pressBack();
	await expectOpen(form);
	expect((await findField(/name/i)).props.text).toBe("Ada Example");
	await pressBack();
	await tap(/^Discard/);
	await expectOpen();
});

test("a call is dismissed before the form under it asks", async () => {
	const house = await openHouse(server, "call@example.com");
	const { secret } = await ok(house.manager.put("/telephony/line"));
	await house.start();
	await tap("Add a booking");
	await type("Guest name", "Ada Example");
	const line = globalThis.host.clientOf(server.send, secret);
	await ok(line.post("/telephony/events", { externalId: "a", fromNumber: "+493023125001" }));
	await screen.findByText(/^Ringing/);

	await pressBack();
	expect(screen.queryByText(/^Ringing/)).toBeNull();
	await expectOpen();
	await pressBack();
	await expectOpen(expect.stringMatching(/^Discard/));
	await tap(/^Discard/);
	await find("button", "Add a booking");
});
