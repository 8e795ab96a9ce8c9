// What else can be done with the booking, by this role, today.
import { StackActions, useNavigation } from "@react-navigation/native";
import { hasArrived, isActive, isDayClosedTo, isMissed, outcomeOf } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { closeBooking, showBookingStep } from "../../src/stores/useOpenBookingStore";
import { Button, Stack } from "../ui";

export default function BookingActions({ booking }) {
	const { t } = useTranslation();
	const { staff, isManager } = useVenue();
	const { today } = useMoment();
	const navigation = useNavigation();
	// A replaced booking is in no count, so corrections belong on its replacement.
	const mayCorrect = !booking.replacedBy && !isDayClosedTo(booking, { role: staff.role, today });
	const mayEdit = isActive(booking) && (mayCorrect || booking.status === "seated");
	const takesBill = booking.partnerId && outcomeOf(booking) === "came";

	const opening = (screen, params) => () => {
		closeBooking();
		navigation.dispatch(StackActions.push(screen, params));
	};
	const showing = (step) => () => showBookingStep(step);

	const actions = [
		mayEdit && {
			writes: true,
			icon: "pencil",
			label: t("common.edit"),
			onPress: opening("ReservationForm", { id: booking.id }),
		},
		mayEdit && {
			writes: true,
			icon: "swap-horizontal",
			label: t("booking.move"),
			onPress: showing("move"),
		},
		isMissed(booking) && {
			writes: true,
			kind: "primary",
			icon: "repeat",
			label: t("booking.again"),
			onPress: opening("ReservationForm", { againId: booking.id }),
		},
		mayCorrect &&
			hasArrived(booking) && {
				writes: true,
				icon: "people",
				label: t("booking.headCount"),
				onPress: showing("headCount"),
			},
		isManager &&
			(takesBill || Number.isInteger(booking.billAmount)) && {
				writes: true,
				icon: "cash-outline",
				label: t("booking.bill"),
				onPress: showing("bill"),
			},
		mayCorrect && {
			writes: true,
			icon: "business",
			label: t("booking.correctSource"),
			onPress: showing("source"),
		},
		booking.guestId && {
			icon: "person",
			label: t("screens.GuestCard"),
			onPress: opening("GuestCard", { id: booking.guestId }),
		},
		isManager && { icon: "time", label: t("booking.history"), onPress: showing("history") },
	];
	return (
		<Stack wraps gap={8}>
			{actions.filter(Boolean).map((action) => (
				<Button key={action.label} fills kind="secondary" {...action} />
			))}
		</Stack>
	);
}
