import { useRef, useState } from "react";

/**
 * Moves the cursor down the bills of `rows`. During a run, `shown` holds only the rows that it began with,
 * so none vanishes as it is filled.
 */
export function useBillRun(rows) {
	const [run, setRun] = useState(null);
	const inputs = useRef(new Map());
	const shown = run ? rows?.filter(({ id }) => run.ids.has(id)) : rows;
	const billed = shown?.filter(({ needsBill }) => needsBill) ?? [];
	const start = (chosen) => setRun({ firstId: chosen[0].id, ids: new Set(chosen.map(({ id }) => id)) });

	function focusAfter(row) {
		const rest = billed.slice(billed.findIndex(({ id }) => id === row.id) + 1);
		if (rest.length === 0) inputs.current.get(row.id)?.blur();
		else if (inputs.current.has(rest[0].id)) inputs.current.get(rest[0].id).focus();
		// A row far down the list has not been drawn yet.
		else start(rest);
	}

	return {
		shown,
		firstId: run?.firstId,
		start,
		end: () => setRun(null),
		focusAfter,
		// Only until then, or the first row would take the cursor whenever it scrolled back into view.
		markBegun: () => setRun((was) => was && { ...was, hasBegun: true }),
		startsAt: ({ id }) => id === run?.firstId && !run.hasBegun,
		isLast: ({ id }) => id === billed.at(-1)?.id,
		refOf:
			({ id }) =>
			(input) => {
				if (input) inputs.current.set(id, input);
				else inputs.current.delete(id);
			},
	};
}
