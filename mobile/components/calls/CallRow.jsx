import { useTranslation } from "react-i18next";
import { useSolePlayback } from "../../hooks/useSolePlayback";
import { useStaffNames } from "../../hooks/useStaffNames";
import { useVenue } from "../../hooks/useVenue";
import { callerName, formatMoment, formatSeconds, formatTime, joinFacts } from "../../utils/format";
import { Icon, IconButton, ListRow, PhoneLink, ring, Text } from "../ui";
import Recording from "./Recording";

export default function CallRow({ call, showsDate, onPress }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const staffName = useStaffNames();
	const { isPlaying, start, stop } = useSolePlayback();
	const { direction, missed, durationSec, startedAt, recordingUrl } = call;
	const { title, number } = callerName(call);
	const when = (showsDate ? formatMoment : formatTime)(Date.parse(startedAt), venue);

	const play = recordingUrl && (
		<IconButton
			icon={isPlaying ? "stop" : "play"}
			tone="accent"
			label={isPlaying ? t("recording.stop") : t("recording.play")}
			onPress={isPlaying ? stop : start}
		/>
	);
	// A caller with no name has the number as the title already.
	const ringBack = number ? (
		<PhoneLink phone={call.phone} />
	) : (
		call.phone && (
			<IconButton
				role="link"
				icon="call-outline"
				label={t("ring.label", { whom: title })}
				onPress={() => ring(call.phone)}
			/>
		)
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
			actions={
				(play || ringBack) && (
					<>
						{ringBack}
						{play}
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
			{isPlaying && recordingUrl && <Recording url={recordingUrl} onEnd={stop} />}
		</ListRow>
	);
}
