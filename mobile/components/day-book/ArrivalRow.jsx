// A booking in the day's list, with its next step one tap away.
import { isLeftOpen } from "@reservation-book/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useSettle, useStatusMove } from "../../hooks/useStatusMove";
import { partyName } from "../../utils/format";
import { BookingRow } from "../bookings";
import { Button } from "../ui";

const NEXT_STEP = { pending: "seated", confirmed: "seated", seated: "finished" };

function ArrivalRow({ booking }) {
	const { t } = useTranslation();
	const move = useStatusMove();
	const settle = useSettle();
	const isToSettle = isLeftOpen(booking, useMoment().now);
	const status = NEXT_STEP[booking.status];
	const label = isToSettle ? t("outcome.came") : status && t(`moves.${status}`);
	const action = status && (
		<Button
			writes
			kind={status === "seated" ? "seated" : "secondary"}
			label={label}
			aria-label={`${label} ${partyName(booking)}`}
			isBusy={move.isRunning || settle.isRunning}
			onPress={() => (isToSettle ? settle.run({ booking, outcome: "came" }) : move.run({ booking, status }))}
		/>
	);
	return <BookingRow booking={booking} actions={action} />;
}

export default memo(ArrivalRow);
