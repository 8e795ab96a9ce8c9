import { setStatus } from "../services/reservations";
import { t } from "../src/config/i18n";
import { ask } from "../src/stores/useOverlayStore";
import { partyName } from "./format";

export const CHOSE_OTHER_TABLE = "otherTable";

/**
 * Runs `seat`. If another party still sits there, offers to finish them and runs it again.
 * Resolves to what `seat` returns, or else to CHOSE_OTHER_TABLE or null.
 */
export async function makingRoom(seat) {
	try {
		return await seat();
	} catch (error) {
		if (error.code !== "occupied") throw error;
		const names = error.reservations.map(partyName).join(", ");
		const choice = await ask({
			title: t("occupied.title"),
			message: error.message,
			choices: [
				{ value: "finish", kind: "primary", label: t("occupied.finish", { names }) },
				{ value: CHOSE_OTHER_TABLE, kind: "secondary", label: t("occupied.otherTable") },
			],
		});
		if (choice !== "finish") return choice;
		for (const { id } of error.reservations) await setStatus(id, "finished");
		return seat();
	}
}
