import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const PAUSE_MS = 200;

/** The value as it was when typing last paused. */
export function useDebounced(value) {
	const [settled, setSettled] = useState(value);
	const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
	useEffect(() => {
		settle(value);
		return settle.cancel;
	}, [settle, value]);
	return settled;
}
