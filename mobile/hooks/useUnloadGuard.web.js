import { useEffect } from "react";

/** Has the browser ask before a reload or a closed tab loses input. */
export function useUnloadGuard(isDirty) {
	useEffect(() => {
		if (!isDirty) return;
		const askFirst = (event) => event.preventDefault();
		window.addEventListener("beforeunload", askFirst);
		return () => window.removeEventListener("beforeunload", askFirst);
	}, [isDirty]);
}
