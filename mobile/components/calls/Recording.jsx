// Plays a recording from the phone line's own address, for as long as it is rendered.
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatSeconds } from "../../utils/format";
import { Text } from "../ui";

// A dead link may report nothing at all.
const GIVE_UP_MS = 8000;

export default function Recording({ url, onEnd }) {
	const { t } = useTranslation();
	const player = useAudioPlayer({ uri: url });
	const { didJustFinish, currentTime, error } = useAudioPlayerStatus(player);
	// In a browser the status says "loaded" from the start. The player itself knows better.
	const { isLoaded } = player;
	const [isOverdue, setIsOverdue] = useState(false);

	useEffect(() => {
		// An iPhone set to silent would otherwise play nothing.
		setAudioModeAsync({ playsInSilentMode: true });
		const timer = setTimeout(() => setIsOverdue(true), GIVE_UP_MS);
		return () => clearTimeout(timer);
	}, []);
	useEffect(() => {
		if (isLoaded) player.play();
	}, [isLoaded, player]);
	useEffect(() => {
		if (didJustFinish) onEnd();
	}, [didJustFinish, onEnd]);

	if (error || (isOverdue && !isLoaded)) {
		return (
			<Text variant="small" tone="error" role="alert">
				{t("recording.dead")}
			</Text>
		);
	}
	return (
		<Text variant="small" tone="accent">
			{isLoaded ? t("recording.playing", { time: formatSeconds(currentTime) }) : t("common.loading")}
		</Text>
	);
}
