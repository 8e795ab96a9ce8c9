import { CARD_COLUMNS, cardOfRow } from "../cards/read.js";
import { filteredGuests, MAY_BE_ADVERTISED_TO } from "../guests/lists.js";
import { inBatches } from "./batches.js";
import { namesIn } from "./bookingRows.js";
import { assertQueryFits } from "./rowLimits.js";

const COLUMNS = [
	"name",
	"phone",
	"otherPhones",
	"birthday",
	"tags",
	"visits",
	"noShows",
	"cancels",
	"lastVisitOn",
	"email",
];

export async function campaignList(ctx, filters) {
	const guests = await filteredGuests(ctx, filters);
	const query = guests.select([...CARD_COLUMNS, "searchKey"]).where(MAY_BE_ADVERTISED_TO);
	await assertQueryFits(filters.format, guests.where(MAY_BE_ADVERTISED_TO), "list");
	const tagNames = await namesIn(ctx, "tags");
	async function* batches() {
		for await (const cards of inBatches(() => query, ["searchKey", "id"])) {
			yield cards.map(cardOfRow).map((card) => ({
				...card,
				otherPhones: card.phones.slice(1).join(" "),
				tags: card.tagIds.map((id) => tagNames.get(id)).join(", "),
			}));
		}
	}
	// This file is for mailing tools, which would take an apostrophe as part of the number.
	return { columns: COLUMNS, plainPhones: ["phone", "otherPhones"], batches: batches() };
}
