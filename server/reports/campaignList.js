import { all } from "../db/rows.js";
import { CARD_COLUMNS, filteredGuests, MAY_BE_ADVERTISED_TO, presentCard } from "../guests/cards.js";
import { namesIn } from "./bookingRows.js";
import { toCsv } from "./csv.js";

const COLUMNS = ["name", "phone", "otherPhones", "birthday", "tags", "visits", "noShows", "cancels"];

export async function campaignList(ctx, { separator, ...filters }) {
	const query = await filteredGuests(ctx, filters);
	const cards = await all(
		query.select(CARD_COLUMNS).where(MAY_BE_ADVERTISED_TO).orderBy("searchKey").orderBy("id"),
	);
	const tagNames = await namesIn(ctx, "tags");
	const rows = cards.map(presentCard).map((card) => ({
		...card,
		otherPhones: card.phones.slice(1).join(" "),
		tags: card.tagIds.map((id) => tagNames.get(id)).join(", "),
	}));
	return { bytes: toCsv(rows, COLUMNS, separator), rowCount: rows.length };
}
