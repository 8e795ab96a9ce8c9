import { monthOf } from "@reservation-book/rules";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { written } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { find, findField, ok, openHouse, tap, type, withServer } from "./support/app";

const server = withServer();

test("a bill is typed on its row, the month is closed, and its statement goes to the share sheet", async () => {
	const house = await openHouse(server, "month-end@example.com");
	const { manager } = house;
	const partner = await ok(manager.post("/partners", { name: "Hotel Astoria" }));
	const { serviceDate } = await house.seatNow({ seatNow: true });
	const { from } = monthOf(serviceDate, -1);
	await ok(manager.post(`/partners/${partner.id}/terms`, { from, percent: 10 }));
	const booking = await ok(
		manager.post("/reservations", {
			source: "partner",
			partnerId: partner.id,
			guestName: "Ada",
			partySize: 2,
			startAt: `${from}T12:00:00Z`,
			tableIds: [house.tables.T1],
		}),
	);
	await ok(manager.post(`/reservations/${booking.id}/settle`, { outcome: "came" }));

	await house.start();
	await tap("Menu", "tab");
	await tap("Reports");
	await tap(/Hotel Astoria/);
	await type(/^Bill: Ada/, "80,50");
	fireEvent(await findField(/^Bill: Ada/), "submitEditing");
	await screen.findByText("10% of €80.50 in bills = €8.05");

	await tap(/^Close \w+ \d{4}$/);
	await tap("Share statement 1");
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	expect(Buffer.from(written.get(shareAsync.mock.lastCall[0])).toString()).toContain("%%EOF");

	await tap("Mark as sent");
	await tap("Save");
	await find("button", /^Sent \d/);
});
