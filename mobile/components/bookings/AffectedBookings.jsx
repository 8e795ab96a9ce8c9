// The bookings that a change leaves outside, or that stand in its way, as rows to open.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { bookingQuery, readBooking } from "../../services/reservations";
import { Button, Dialog, Stack, Text } from "../ui";
import BookingRow from "./BookingRow";

const PAGE = 20;

// Follows what is then done to the booking in its detail, which loads it.
function AffectedRow({ sent }) {
	const { data } = useQuery({ ...bookingQuery(sent.id), enabled: false });
	// These lists come without the guests' facts, which is no failure to warn of.
	const booking = data?.version > sent.version ? data : { guest: null, ...readBooking(sent) };
	return <BookingRow showsDate booking={booking} />;
}

/** `bookings` are as the server sent them. */
function AffectedBookings({ bookings }) {
	const { t } = useTranslation();
	const [shown, setShown] = useState(PAGE);
	return (
		<Stack gap={8}>
			{bookings.slice(0, shown).map((booking) => (
				<AffectedRow key={booking.id} sent={booking} />
			))}
			{shown < bookings.length && (
				<Button kind="secondary" label={t("common.showMore")} onPress={() => setShown(shown + PAGE)} />
			)}
		</Stack>
	);
}

export function AffectedDialog({ bookings, title, message, onClose }) {
	const { t } = useTranslation();
	return (
		<Dialog
			width={500}
			title={title ?? t("affected.title", { count: bookings.length })}
			footer={<Button isLarge label={t("common.done")} onPress={onClose} />}
			onClose={onClose}
		>
			<Text>{message ?? t("affected.message")}</Text>
			<AffectedBookings bookings={bookings} />
		</Dialog>
	);
}
