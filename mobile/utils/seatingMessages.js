// What to say when a `useSeating` cannot be saved.
import { ApiError } from "../services/http";
import { t } from "../src/config/i18n";
import { formatSpan, partyName } from "./format";

export const clashMessage = (clashes, { venue, tableLabels }) =>
	t("seating.overlap", {
		bookings: clashes
			.map((other) => `${partyName(other)} (${tableLabels(other.tableIds)}, ${formatSpan(other, venue)})`)
			.join(", "),
	});

export const noRoomMessage = ({ partySize }) => t("seating.noRoom", { partySize });

export const tableJustTaken = () => new ApiError({ message: t("seating.justTaken") });

export function assertSeatable(seating, venueData) {
	const refuse = (message) => {
		throw new ApiError({ message });
	};
	if (seating.isAutomatic && seating.isLoaded && !seating.best) refuse(noRoomMessage(seating));
	if (seating.problem) refuse(seating.problem.message);
	if (seating.clashes.length > 0) refuse(clashMessage(seating.clashes, venueData));
}
