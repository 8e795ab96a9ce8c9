import { isManager, tableNames } from "@reservation-book/rules";
import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { POLL_MS } from "../constants/tokens";
import { blocksQuery } from "../services/blocks";
import { tagsQuery } from "../services/guests";
import { partnersQuery } from "../services/partners";
import { hallsQuery, tablesQuery } from "../services/venue";

const QUERIES = [hallsQuery, tablesQuery, partnersQuery, tagsQuery, blocksQuery];

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const combine = (results) => ({
	lists: results.map(({ data }) => data),
	error: results.find(({ error, data }) => error && !data)?.error,
});

/** Loads and keeps fresh what `useVenue` hands out. `data` is null until all of it is there. */
export function useVenueData({ venue, staff }) {
	const queries = QUERIES.map((query) => ({
		...query,
		enabled: Boolean(venue),
		refetchInterval: POLL_MS.book,
	}));
	const { lists, error } = useQueries({ queries, combine });
	const [halls, tables, partners, tags, blocks] = lists;

	const data = useMemo(() => {
		if (!venue || !halls || !tables || !partners || !tags || !blocks) return null;
		const [tableById, partnerById] = [byId(tables), byId(partners)];
		const tablesOf = (ids) => ids.map((id) => tableById.get(id)).filter(Boolean);
		return {
			venue,
			staff,
			isManager: isManager(staff.role),
			halls,
			tables,
			activeTables: halls.flatMap((hall) =>
				tables.filter((table) => table.active && table.hallId === hall.id),
			),
			tablesOf,
			tableLabels: (ids) => tableNames(tablesOf(ids)),
			blocks,
			partners,
			partnerName: (id) => partnerById.get(id)?.name,
			tags,
			tagsOf: (ids) => tags.filter((tag) => ids.includes(tag.id)),
		};
	}, [venue, staff, halls, tables, partners, tags, blocks]);
	return { data, error };
}
