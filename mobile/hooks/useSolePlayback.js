import { useCallback, useState } from "react";
import { useIsInView } from "./useIsInView";

let stopLatest = null;

function takeOver(stop) {
	stopLatest?.();
	stopLatest = stop;
}

/** Whether this component's sound is on. Starting one stops any other, and so does leaving its screen. */
export function useSolePlayback() {
	const [isPlaying, setIsPlaying] = useState(false);
	const isInView = useIsInView();
	const stop = useCallback(() => setIsPlaying(false), []);
	if (isPlaying && !isInView) stop();

	function start() {
		takeOver(stop);
		setIsPlaying(true);
	}

	return { isPlaying, start, stop };
}
