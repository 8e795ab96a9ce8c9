/** What a partner was told about a booking, without anything personal. */
export const snapshotRow = ({ id, date, time, partySize, covers, status }) => [
	id,
	date,
	time,
	partySize,
	covers,
	status,
];

export function compareSnapshots(sent, current) {
	const byId = (rows) => new Map(rows.map((row) => [row[0], row.join()]));
	const [then, now] = [byId(sent), byId(current)];
	return {
		added: [...now.keys()].filter((id) => !then.has(id)),
		changed: [...now.keys()].filter((id) => then.has(id) && then.get(id) !== now.get(id)),
		removed: [...then.keys()].filter((id) => !now.has(id)),
	};
}
