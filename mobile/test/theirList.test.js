// The picker and its copy of the file are stand-ins. The server is real.
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { find, ok, openHouse, tap, withServer } from "./support/app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const server = withServer();

test("a picked file is checked, one past the limit is never read, and the picker's copy is removed", async () => {
	const house = await openHouse(server, "list@example.com");
	const partner = await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.seatNow({ source: "partner", partnerId: partner.id, partnerRef: "007", seatNow: true });
	const copy = Object.assign(File.prototype, {
		bytes: jest.fn(async () => Uint8Array.from(Buffer.from("Voucher,Pax\n7,9"))),
		delete: jest.fn(),
	});
	const pick = (size) =>
		getDocumentAsync.mockResolvedValue({
			assets: [{ uri: "file:///cache/list.csv", name: "list.csv", size }],
		});
	await house.start();
	await tap("Menu", "tab");
	await tap("Reports");
	await tap("This month", "radio");
	await tap(/Hotel Astoria/);

	pick(21 * 2 ** 20);
	await tap("Check their list");
	await screen.findByText(/at most 20 MB/);
	expect(copy.bytes).not.toHaveBeenCalled();

	pick(15);
	await tap("Check their list");
	await find("radio", "Different: 1");
	await screen.findByText("People differ");
	expect(copy.delete).toHaveBeenCalledTimes(2);
});
