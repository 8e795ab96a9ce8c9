import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { ok, openHouse, tap, withServer } from "./support/app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = withServer();

test("a partner's link is drawn, copied and shared, and a refused copy is said", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
	const house = await openHouse(server, "link@example.com");
	const { id } = await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.start();
	await tap("Menu", "tab");
	await tap("Settings");
	await tap(/Partners/, "tab");
	await tap(/Hotel Astoria/);
	await tap("Make a link");
	await screen.findByLabelText("QR code of the link");
	const { url } = await ok(house.manager.get(`/partners/${id}/link`));

	setStringAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
	await tap(/^Copy/);
	await screen.findByText("Not copied");
	await tap(/^Copy/);
	await screen.findByText("Copied");
	expect(setStringAsync).toHaveBeenLastCalledWith(url);

	await tap("Share");
	await waitFor(() => expect(share.mock.lastCall[0].message).toBe(url));
});
