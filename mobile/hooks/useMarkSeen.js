import { isUnseen } from "@reservation-book/rules";
import { useEffect, useState } from "react";
import { markSeen } from "../services/reservations";
import { refreshAll } from "../src/config/queryClient";
import { useIsOffline } from "../src/stores/useConnectionStore";
import { pauseTaps } from "../src/stores/useOverlayStore";

/**
 * Marks an online request seen, as it was when opened. If its guest changes it while it is open,
 * nobody need be looking, so this returns a function by which staff say that they have read it.
 */
export function useMarkSeen(booking) {
	const isOffline = useIsOffline();
	const { id, version } = booking;
	const [readVersion, setReadVersion] = useState(version);
	const isRead = version <= readVersion;
	const isToMark = isUnseen(booking) && isRead && !isOffline;

	// If this fails the request stays counted, and opening it again retries.
	useEffect(() => {
		if (isToMark) markSeen(id, version).then(refreshAll, () => {});
	}, [id, version, isToMark]);

	if (isRead || !isUnseen(booking)) return null;
	return () => {
		pauseTaps();
		setReadVersion(version);
	};
}
