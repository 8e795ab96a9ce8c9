import { useEffect, useState } from "react";
import { POLL_MS } from "../constants/tokens";
import { queryClient } from "../src/config/queryClient";

/** Milliseconds since a query last loaded, by the device's clock that stamped it. Null if it never did. */
export function useDataAge(queryKey) {
	const [deviceNow, setDeviceNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setDeviceNow(Date.now()), POLL_MS.book);
		return () => clearInterval(timer);
	}, []);
	const loadedAt = queryKey && queryClient.getQueryState(queryKey)?.dataUpdatedAt;
	return loadedAt ? deviceNow - loadedAt : null;
}
