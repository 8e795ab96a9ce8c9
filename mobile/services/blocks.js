import { getItems, send } from "./http";

const readSpan = (item) => ({ ...item, startAt: Date.parse(item.startAt), endAt: Date.parse(item.endAt) });

export const blocksQuery = {
	queryKey: ["blocks"],
	queryFn: () => getItems("/blocks", {}, readSpan),
	meta: { isKept: true },
};

/** Gives the bookings that the block catches, as the server sent them. */
export const addBlock = async (block) => (await send("POST", "/blocks", block)).affected;

/** One that a colleague has just lifted is gone all the same. */
export const liftBlock = (id) =>
	send("DELETE", `/blocks/${id}`).catch((error) => {
		if (error.code !== "not_found") throw error;
	});
