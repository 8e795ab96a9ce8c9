import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsInView } from "../../hooks/useIsInView";
import { useStaffNames } from "../../hooks/useStaffNames";
import { useVenue } from "../../hooks/useVenue";
import { callerName, formatMoment, formatSeconds, formatTime, joinFacts } from "../../utils/format";
import { Icon, IconButton, ListRow, ring, Text } from "../ui";
import Recording from "./Recording";

export default function CallRow({ call, showsDate, onPress }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const staffName = useStaffNames();
	const isInView = useIsInView();
	const [isPlaying, setIsPlaying] = useState(false);
	const { direction, missed, durationSec, startedAt, recordingUrl } = call;
	const { title, number } = callerName(call);
	const when = (showsDate ? formatMoment : formatTime)(Date.parse(startedAt), venue);

	const play = recordingUrl && (
		<IconButton
			icon={isPlaying ? "stop" : "play"}
			tone="accent"
			label={isPlaying ? t("recording.stop") : t("recording.play")}
			onPress={() => setIsPlaying(!isPlaying)}
		/>
	);
	const ringBack = call.phone && (
		<IconButton
			icon="call-outline"
			label={t("ring.label", { whom: title })}
			onPress={() => ring(call.phone)}
		/>
	);
	return (
		<ListRow
			leading={
				<Icon
					name={direction === "out" ? "arrow-up-circle" : "arrow-down-circle"}
					size={26}
					tone={missed ? "error" : "success"}
				/>
			}
			title={title}
			subtitle={number}
			actions={
				(play || ringBack) && (
					<>
						{play}
						{ringBack}
					</>
				)
			}
			onPress={onPress}
		>
			<Text variant="small" tone={missed ? "error" : undefined}>
				{joinFacts(
					when,
					missed ? t("callState.missed") : t(`direction.${direction}`),
					durationSec && formatSeconds(durationSec),
					staffName(call.staffId),
				)}
			</Text>
			{isPlaying && isInView && recordingUrl && (
				<Recording url={recordingUrl} onEnd={() => setIsPlaying(false)} />
			)}
		</ListRow>
	);
}
