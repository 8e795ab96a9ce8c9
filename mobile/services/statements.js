import { queryClient } from "../src/config/queryClient";
import { getFile, send } from "./http";
import { slowQuery } from "./reports";

export const statementsQuery = (partnerId) => slowQuery(`/partners/${partnerId}/statements`);
export const statementQuery = (id) => slowQuery(`/statements/${id}`);

export const statementFile = (id, options) => getFile(`/statements/${id}`, options);

// Shows a change at once, ahead of the refetch that follows every write.
const changeList = (partnerId, change) =>
	queryClient.setQueryData(
		statementsQuery(partnerId).queryKey,
		(known) => known && { ...known, items: change(known.items) },
	);

const without = (items, { id }) => items.filter((item) => item.id !== id);

export async function closePeriod(partnerId, statement) {
	const closed = await send("POST", `/partners/${partnerId}/statements`, statement);
	changeList(partnerId, (items) => [closed, ...without(items, closed)]);
	return closed;
}

export const closeForAll = (period) => send("POST", "/statements", period);

export async function markStatement({ id, partnerId }, dates) {
	const marked = await send("PATCH", `/statements/${id}`, dates);
	changeList(partnerId, (items) => items.map((item) => (item.id === id ? marked : item)));
}

export async function withdrawStatement(statement) {
	await send("DELETE", `/statements/${statement.id}`);
	changeList(statement.partnerId, (items) => without(items, statement));
}
