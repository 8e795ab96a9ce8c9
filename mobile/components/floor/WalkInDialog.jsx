// Seats a party at once: tapping its size is the save.
import {
	blocksOn,
	bookingInputs,
	MINUTE,
	phoneFieldFor,
	toIso,
	withPartnerRule,
} from "@reservation-book/rules";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { askIfPhoneBlacklisted } from "../../hooks/askIfBlacklisted";
import { mayLeave } from "../../hooks/useLeaveGuard";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { makingRoom } from "../../hooks/useSeating";
import { useVenue } from "../../hooks/useVenue";
import { ApiError } from "../../services/http";
import { createBooking, readBooking } from "../../services/reservations";
import { showToast } from "../../src/stores/useOverlayStore";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { attributionOf } from "../../utils/bookingForm";
import { formatPeople } from "../../utils/format";
import { newId } from "../../utils/newId";
import { roomForWalkIn } from "../../utils/walkIn";
import { PhoneField } from "../bookings";
import { SourceFields } from "../partners";
import { Banner, Bound, Button, Dialog, Field, Stack, Stepper } from "../ui";
import FreeUntil from "./FreeUntil";

const SIZES_IN_A_ROW = 6;
const MOST_SIZE_BUTTONS = 2 * SIZES_IN_A_ROW;

export default function WalkInDialog({ table, bookings, onClose }) {
	const { t } = useTranslation();
	const { venue, partners, blocks } = useVenue();
	const { now } = useMoment();
	const [id] = useState(newId);
	const room = roomForWalkIn(
		[table.id],
		bookings.filter((booking) => booking.id !== id),
		{ now, venue },
	);

	const visit = { startAt: now, endAt: room.endAt ?? now + venue.defaultDurationMin * MINUTE };
	const [block] = blocksOn([table.id], visit, blocks);

	function showBooking(booking) {
		onClose();
		openBooking(booking);
	}

	async function seat({ phone, partySize, ...values }) {
		const justTaken = (reason = t("seat.chooseAnother")) =>
			new ApiError({ message: t("walkIn.justTaken", { reason }) });
		if (!room.isPossible) throw justTaken();
		const party = {
			id,
			phone,
			partySize,
			...attributionOf(values),
			tableIds: [table.id],
			seatNow: true,
			endAt: toIso(room.endAt ?? null),
		};
		if (!(await askIfPhoneBlacklisted(party))) return;
		try {
			const saved = await makingRoom((finishIds) => createBooking({ ...party, finishIds }));
			onClose();
			if (saved?.warnings?.includes("blacklisted")) showToast("warning", t("warning.blacklisted"));
		} catch (error) {
			if (error.code === "duplicate" && error.reservation) {
				showToast("warning", t("walkIn.seatedAlready"), t("walkIn.seatedAlreadyHint"));
				return showBooking(readBooking(error.reservation));
			}
			// The next party has come too close since the clock last moved.
			if (error.fields?.endAt) throw justTaken();
			throw error.code === "overlap" ? justTaken(error.message) : error;
		}
	}

	const saving = useSavingForm({
		schema: withPartnerRule(z.object({ ...bookingInputs, phone: phoneFieldFor(venue.country) })),
		defaultValues: {
			phone: "",
			partySize: Math.min(table.maxSeats, MOST_SIZE_BUTTONS + 1),
			source: "walkin",
			partnerId: null,
			partnerRef: "",
		},
		save: seat,
	});
	const { form, control } = saving;
	const phone = useWatch({ control, name: "phone" });
	const sizes = Array.from({ length: Math.min(table.maxSeats, MOST_SIZE_BUTTONS) }, (_, at) => at + 1);

	function handleSize(size) {
		form.setValue("partySize", size);
		saving.submit();
	}

	const footer = (
		<Field label={t("walkIn.size")}>
			{Boolean(saving.problem) && <Banner tone="error" message={saving.problem} />}
			<Stack wraps gap={8}>
				{sizes.map((size) => (
					<Stack key={size} style={[styles.size, sizes.length <= SIZES_IN_A_ROW && styles.filling]}>
						<Button
							writes
							isLarge
							label={String(size)}
							aria-label={t("walkIn.seat", { people: formatPeople(size) })}
							disabled={saving.isSaving}
							onPress={() => handleSize(size)}
						/>
					</Stack>
				))}
			</Stack>
		</Field>
	);
	return (
		<Dialog
			title={t("walkIn.title", table)}
			subtitle={t("table.seats", table)}
			footer={footer}
			onClose={async () => (await mayLeave({ ...saving, isDirty: phone !== "" })) && onClose()}
		>
			{block && <Banner icon="ban" title={t("warning.blocked")} message={block.reason} />}
			<FreeUntil room={room}>
				<Button kind="secondary" label={t("walkIn.openNext")} onPress={() => showBooking(room.next)} />
			</FreeUntil>
			<PhoneField form={form} label={t("walkIn.phone")} />
			{partners.some(({ archived }) => !archived) && (
				<SourceFields control={control} sources={["walkin", "partner"]} bookingId={id} />
			)}
			{table.maxSeats > MOST_SIZE_BUTTONS && (
				<>
					<Bound
						control={control}
						name="partySize"
						as={Stepper}
						max={table.maxSeats}
						label={t("booking.larger")}
					/>
					<Button writes label={t("moves.seated")} isBusy={saving.isSaving} onPress={saving.submit} />
				</>
			)}
		</Dialog>
	);
}

const styles = StyleSheet.create({ size: { flexBasis: 52 }, filling: { flexGrow: 1 } });
