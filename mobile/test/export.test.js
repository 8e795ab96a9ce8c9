// Exports on a bad connection. The server is real; what reaches the app is cut short as expo/fetch would.
import { screen, waitFor } from "@testing-library/react-native";
import { written } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { get } from "../services/http";
import { useOverlayStore } from "../src/stores/useOverlayStore";
import { find, ok, openHouse, tap, withServer } from "./support/app";

const server = withServer();
const CUT_OFF = Platform.select({ android: /^Only part of it arrived/, ios: /^The server did not answer/ });

let change = null;
const wholeFetch = globalThis.fetch;
globalThis.fetch = async (url, options) => {
	const reply = await wholeFetch(url, options);
	return change?.path.test(url) ? change.reply(reply) : reply;
};

/** The last line is lost. Android resolves with what arrived, iOS rejects, and neither keeps Content-Length. */
async function cutOff(reply) {
	const whole = Buffer.from(await reply.arrayBuffer());
	const arrived = whole.subarray(0, Math.max(whole.lastIndexOf("\n", -2) + 1, 10));
	const headers = new Map([...reply.headers].filter(([name]) => name !== "content-length"));
	async function arrayBuffer() {
		if (Platform.OS === "ios") throw new Error("The network connection was lost.");
		return Uint8Array.from(arrived).buffer;
	}
	const json = async () => JSON.parse(Buffer.from(await arrayBuffer()).toString());
	return { ok: reply.ok, status: reply.status, headers, arrayBuffer, json };
}

beforeEach(() => {
	change = null;
	shareAsync.mockReset();
	written.clear();
	useOverlayStore.setState({ toast: null });
});

async function openPartnerReport(email) {
	const house = await openHouse(server, email);
	const partner = await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.seatNow({ source: "partner", partnerId: partner.id, seatNow: true, guestName: "Zoë Example" });
	await house.start();
	await tap("Menu", "tab");
	await tap("Reports");
	await tap("This month", "radio");
	await tap(/Hotel Astoria/);
	await screen.findByText(/1 came/);
}

const sharedText = () => Buffer.from(written.get(shareAsync.mock.lastCall[0])).toString();

test.each([
	["CSV", "Zoë Example"],
	["PDF", "%%EOF"],
])("a cut-off %s is an error and is never shared, and the next try is whole", async (name, content) => {
	await openPartnerReport(`${name.toLowerCase()}@example.com`);
	change = { path: /format=(csv|pdf)/, reply: cutOff };
	await tap(`Export ${name}`);
	await screen.findByText(CUT_OFF);
	expect(shareAsync).not.toHaveBeenCalled();
	expect(written.size).toBe(0);

	change = null;
	await tap(`Export ${name}`);
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	expect(sharedText()).toContain(content);
});

test("a wifi sign-in page is not taken for the file, nor half a reply for data", async () => {
	await openPartnerReport("wifi@example.com");
	const headers = new Map([["content-type", "text/html"]]);
	const page = { ok: true, status: 200, headers, arrayBuffer: async () => new ArrayBuffer(20) };
	change = { path: /format=csv/, reply: () => page };
	await tap("Export CSV");
	await screen.findByText(/^The server did not answer/);
	expect(shareAsync).not.toHaveBeenCalled();

	change = { path: /\/guests\?q=/, reply: cutOff };
	const search = get("/guests", { q: "zoe" }).catch((error) => error);
	await waitFor(async () => expect(await search).toMatchObject({ code: "offline" }));
});

test("closing the share sheet is no error, and the file can be exported again", async () => {
	await openPartnerReport("cancel@example.com");
	// Both systems resolve with nothing, whether or not the file was sent.
	let closeSheet;
	shareAsync.mockImplementation(() => new Promise((resolve) => (closeSheet = resolve)));
	await tap("Export CSV");
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	expect(await find("button", "Export PDF")).toBeDisabled();
	closeSheet();

	await tap("Export CSV");
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
	expect(screen.queryByText("The file could not be made")).toBeNull();
	expect(sharedText()).toContain("Zoë Example");
	closeSheet();
	await find("button", "Export CSV");
});
