// Says how long a `roomForWalkIn` lasts.
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { formatElapsed, partyName } from "../../utils/format";
import { dueTime } from "../../utils/walkIn";
import { Banner, Fact } from "../ui";

export default function FreeUntil({ room: { next, endAt, isPossible }, children }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { now, today } = useMoment();
	if (!next) return <Fact icon="time-outline">{t("walkIn.freeAllDay")}</Fact>;
	const [time, name] = [dueTime(next, today, venue), partyName(next)];
	const title = t("walkIn.freeUntil", { time });
	if (!endAt) return <Fact icon="time-outline">{title}</Fact>;
	if (!isPossible) {
		const message =
			next.status === "seated"
				? t("walkIn.justTaken", { reason: t("seat.takenBy", { name }) })
				: t("walkIn.noTime", { name, time });
		return (
			<Banner tone="error" message={message}>
				{children}
			</Banner>
		);
	}
	return (
		<Banner
			icon="time"
			title={title}
			message={t("walkIn.cutShort", { name, wait: formatElapsed(next.startAt - now) })}
		>
			{children}
		</Banner>
	);
}
