// What is known about a caller, and the two things to do next.
import { StackActions, useNavigation } from "@react-navigation/native";
import { formatPhone } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { closeBooking } from "../../src/stores/useOpenBookingStore";
import { formatMoment, formatPeople, formatVisits, joinFacts } from "../../utils/format";
import { MarkLine } from "../guests";
import { Button, Fact, PhoneLink, Stack } from "../ui";

export default function CallerDetails({ call: { guest, partner, phone, state }, marks, onTake }) {
	const { t } = useTranslation();
	const { venue, partners, tableLabels } = useVenue();
	const navigation = useNavigation();
	const next = guest?.nextBooking;
	const partnerId = partners.find(({ id, archived }) => id === partner?.id && !archived)?.id;

	// Pushed, so that a form that is open stays underneath with its contents.
	const opening = (screen, params) => () => {
		onTake();
		closeBooking();
		navigation.dispatch(StackActions.push(screen, params));
	};

	return (
		<>
			{guest && (
				<Stack gap={6}>
					<MarkLine
						warnings={marks.warnings}
						details={marks.details.filter(({ kind }) => kind !== "visits")}
					/>
					<Fact variant="small" icon="person-circle-outline">
						{formatVisits(guest)}
					</Fact>
					<Fact icon="calendar-outline">
						{next
							? joinFacts(
									formatMoment(next.startAt, venue),
									formatPeople(next.partySize),
									tableLabels(next.tableIds),
								)
							: t("call.noBooking")}
					</Fact>
				</Stack>
			)}
			{partner && <Fact icon="business-outline">{t("source.partner")}</Fact>}
			{state === "missed" && <PhoneLink phone={phone} />}
			<Stack wraps gap={8}>
				{guest && (
					<Button
						fills
						kind="secondary"
						label={t("screens.GuestCard")}
						onPress={opening("GuestCard", { id: guest.id })}
					/>
				)}
				<Button
					fills
					label={t("booking.new")}
					onPress={opening("ReservationForm", {
						...(phone && { phone: formatPhone(phone) }),
						...(partnerId && { partnerId }),
					})}
				/>
			</Stack>
		</>
	);
}
