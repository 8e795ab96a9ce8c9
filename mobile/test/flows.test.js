// The main flows as a phone renders them. Native modules are stand-ins; the server is real.
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { written } from "expo-file-system";
import { getItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { find, ok, openHouse, signIn, startApp, tap, type, withServer } from "./support/app";

const server = withServer();

test("a new manager names the server, signs in and creates the venue", async () => {
	await startApp();
	await type("Server address", `${server.address.replace("http://", "")}/app`);
	await type("E-mail address", "founder@example.com");
	await tap("Send me a code");
	await screen.findByLabelText("Code");
	await type("Code", await server.codeFor("founder@example.com"));
	await tap("Sign in");

	await type("Venue name", "Zur Probe");
	await tap("Create the venue");
	await tap("Add a hall");
	await type("Hall name", "Main hall");
	await tap("Save");
	await tap("Add tables");
	await type("How many tables", "3");
	await tap("Add");
	await screen.findByText("3 tables in this hall");

	expect(await getItemAsync("token")).toHaveLength(43);
	const manager = await signIn(server, "founder@example.com");
	expect((await ok(manager.get("/me"))).venue).toMatchObject({ timezone: "Europe/Berlin", country: "DE" });
});

test("a partner's booking is taken, and its guest's birthday is typed", async () => {
	const house = await openHouse(server, "booking@example.com");
	await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.start();
	await tap("Add a booking");
	await type("Phone", "030 23125001");
	await type("Guest name", "Ada Example");
	await tap("Next day");
	await type("Start time", "1900");
	await tap("4 guests", "radio");
	await tap("Partner", "radio");
	await tap("Hotel Astoria", "radio");
	await tap(/^Save · .* 19:00 · T1$/);

	await tap(/19:00 · Ada Example/);
	await tap("Guest card");
	await tap("Edit");
	await type("Birthday", "28.2.90");
	await tap("Save");
	await waitFor(async () =>
		expect((await ok(house.manager.get("/guests"))).items[0].birthday).toBe("1990-02-28"),
	);
	expect((await ok(house.manager.get("/reservations?q=ada"))).items).toMatchObject([
		{ partySize: 4, source: "partner" },
	]);
});

test("a walk-in is seated and finished on the floor plan", async () => {
	const house = await openHouse(server, "floor@example.com");
	await house.start();
	await tap("Floor Plan", "tab");
	fireEvent(await screen.findByTestId("plan"), "layout", {
		nativeEvent: { layout: { width: 360, height: 500 } },
	});
	await tap(/^T1 · Free/);
	await tap("Seat 2 guests");
	await tap(/^T1 · Seated/);
	await tap("Finish");
	expect(await find("button", /^T1 · Free/)).toBeOnTheScreen();
});

test("a partner's file goes to the share sheet", async () => {
	const house = await openHouse(server, "reports@example.com");
	const partner = await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.seatNow({ source: "partner", partnerId: partner.id, seatNow: true, guestName: "Ada Example" });
	await house.start();
	await tap("Menu", "tab");
	await tap("Reports");
	await tap("This month", "radio");
	await tap(/Hotel Astoria/);
	await screen.findByText(/1 came/);
	await tap("Export CSV");
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());

	const [uri, options] = shareAsync.mock.calls[0];
	expect(uri).toMatch(/\/hotel-astoria_\d{4}-\d\d-01_\d{4}-\d\d-\d\d\.csv$/);
	expect(options.mimeType).toBe("text/csv");
	expect(Buffer.from(written.get(uri)).toString()).toContain("Ada Example,2,2,seated");
});

test("a call shows over the timeline, and losing the network disables Add", async () => {
	const house = await openHouse(server, "calls@example.com");
	await house.seatNow({ guestName: "Ada Example", phone: "030 23125001" });
	const { secret } = await ok(house.manager.put("/telephony/line"));
	await house.start();
	await tap("Timeline", "tab");
	await find("button", /^Ada Example · T2/);

	const line = globalThis.host.clientOf(server.send, secret);
	await ok(line.post("/telephony/events", { externalId: "a", fromNumber: "+493023125001" }));
	await screen.findByText("Ringing · +49 30 23125001");

	const [[reportNetwork]] = NetInfo.addEventListener.mock.calls.slice(-1);
	act(() => reportNetwork({ isConnected: false }));
	await screen.findByText("Offline");
	expect(await find("button", "Add a booking")).toBeDisabled();
	act(() => reportNetwork({ isConnected: true }));
});
