import { sendFile } from "./http";

const columnsParam = (columns = {}) =>
	Object.entries(columns)
		.map(([field, column]) => `${field}:${column ?? ""}`)
		.join();

/** It changes nothing, so it is asked again after a correction like any other query. */
export const matchQuery = (partnerId, period, file, { columns, ...choices }) => {
	const query = { from: period.from, to: period.to, ...choices, columns: columnsParam(columns) };
	return {
		queryKey: ["match", partnerId, file.serial, query],
		queryFn: () => sendFile(`/partners/${partnerId}/match`, query, file.bytes),
		gcTime: 0,
	};
};
