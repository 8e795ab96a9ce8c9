// The requests that send a file. `choices` are { columns?, dateOrder?, sheet? }, with a list of columns a field.
import { get, sendFile, TIMEOUT_MS } from "./http";

const paramsOf = ({ columns = {}, ...choices }) => ({
	...choices,
	columns: Object.entries(columns)
		.flatMap(([field, places]) => (places.length > 0 ? places : [""]).map((place) => `${field}:${place}`))
		.join(),
});

/** It changes nothing, so it is asked again after a correction like any other query. */
export const matchQuery = (partnerId, period, file, choices) => {
	const query = { from: period.from, to: period.to, ...paramsOf(choices) };
	return {
		queryKey: ["match", partnerId, file.serial, query],
		queryFn: () => sendFile(`/partners/${partnerId}/match`, query, file.bytes),
		gcTime: 0,
	};
};

/** `kind` is "guests" or "reservations". */
export const importFile = (kind, file, choices) =>
	sendFile(`/imports/${kind}`, paramsOf(choices), file.bytes, TIMEOUT_MS.import);

export const importPreviewQuery = (kind, file, choices) => ({
	queryKey: ["importPreview", kind, file.serial, choices],
	queryFn: () => importFile(kind, file, { ...choices, dryRun: true }),
	gcTime: 0,
	// Any save refreshes every query, and this one sends the whole file.
	staleTime: "static",
});

export const importProgressQuery = {
	queryKey: ["importProgress"],
	queryFn: () => get("/imports/progress"),
	gcTime: 0,
	refetchInterval: 500,
};
