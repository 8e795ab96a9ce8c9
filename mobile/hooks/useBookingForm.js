import { isActive, nightOf, partySizeField, serviceDateOf } from "@reservation-book/rules";
import { useEffect, useMemo, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { ApiError } from "../services/http";
import { createBooking, editBooking, readBooking } from "../services/reservations";
import { t } from "../src/config/i18n";
import { askFirst } from "../src/stores/useOverlayStore";
import {
	bookingFormSchema,
	createRequest,
	editRequest,
	isSeatingNow,
	rebased,
	valuesOf,
	visitOf,
} from "../utils/bookingForm";
import { formatDay } from "../utils/format";
import { newId } from "../utils/newId";
import { askIfPhoneBlacklisted } from "./askIfBlacklisted";
import { useMoment } from "./useMoment";
import { useSavingForm } from "./useSavingForm";
import { assertSeatable, makingRoom, refusalOf, tableJustTaken, useSeating } from "./useSeating";
import { useVenue } from "./useVenue";

function nullUnlessOffline(error) {
	if (error.code === "offline") throw error;
	return null;
}

const changesNothing = (request) => Object.keys(request).every((field) => field === "version");

const mayDropDate = (date) =>
	askFirst({
		title: t("booking.askSeatNow"),
		message: t("booking.askSeatNowHint", { day: formatDay(date) }),
		label: t("moves.seated"),
		kind: "seated",
	});

// Typing in any other field leaves the rest of the form alone.
const PLACING_FIELDS = ["date", "time", "durationMin", "partySize", "tableIds", "source", "seatNow"];

function usePlacingValues(control) {
	const watched = useWatch({ control, name: PLACING_FIELDS });
	return useMemo(
		() => Object.fromEntries(PLACING_FIELDS.map((field, at) => [field, watched[at]])),
		[watched],
	);
}

/** The reservation form's state. `booking` is the one being edited, if any. */
export function useBookingForm({ booking, defaultValues, onSaved }) {
	const venueData = useVenue();
	const { now, today } = useMoment();
	const { venue } = venueData;
	// One id for the form's whole life, so that a retried save cannot make a second booking.
	const [id] = useState(() => booking?.id ?? newId());
	const [saved, setSaved] = useState(booking ?? null);
	const [firstVersion] = useState(booking?.version);
	const unansweredEdit = useRef(null);

	const schema = useMemo(() => bookingFormSchema(venue, saved), [venue, saved]);
	const saving = useSavingForm({
		schema,
		defaultValues,
		save: (checked) => save(checked),
	});
	const { form } = saving;
	const values = usePlacingValues(form.control);
	const isNow = isSeatingNow(values, saved);
	const visit = visitOf(values, { saved, venue, now });
	const serviceDate = visit.problem ? values.date : serviceDateOf(visit.startAt, venue);
	const seating = useSeating({
		id,
		date: serviceDate,
		visit,
		partySize: partySizeField.safeParse(values.partySize).data ?? 1,
		chosenIds: values.tableIds,
		wishedIds: defaultValues.wishedIds,
	});

	// A colleague can mend a refusal too, by freeing the table.
	const [obstacle, { setRefusal }] = [refusalOf(seating, venueData), saving];
	useEffect(() => () => setRefusal((shown) => (shown === obstacle ? null : shown)), [obstacle, setRefusal]);

	// The form becomes an edit of what the server has, and keeps what was typed.
	function continueFrom(current) {
		const [typed, theirs] = [{ ...form.getValues(), tableIds: seating.tableIds }, valuesOf(current, venue)];
		const next = saved
			? rebased(typed, valuesOf(saved, venue), theirs)
			: { ...typed, ...(isNow && { date: theirs.date, time: theirs.time }) };
		for (const [field, value] of Object.entries(next)) form.setValue(field, value, { shouldDirty: true });
		setSaved(current);
	}

	// An edit that got no answer may have been applied. Sending it again tells what to compare with.
	async function sendEdit(checked, finishIds) {
		const replayed =
			unansweredEdit.current && (await editBooking(id, unansweredEdit.current).catch(nullUnlessOffline));
		const base = replayed?.version === saved.version + 1 ? replayed : saved;
		setSaved(base);
		unansweredEdit.current = { ...editRequest(checked, seating, base), finishIds };
		return editBooking(id, unansweredEdit.current).catch((error) => {
			if (error.code !== "offline") unansweredEdit.current = null;
			throw error;
		});
	}

	async function save(checked) {
		if (visit.problem) throw new ApiError({ fields: { time: t(`booking.time.${visit.problem}`) } });
		if (saved?.startAt === visit.startAt && values.date !== valuesOf(saved, venue).date) {
			throw new ApiError({ fields: { time: t("choice.notMoved") } });
		}
		const isFirstTry = saved?.version === firstVersion && !unansweredEdit.current;
		if (saved && isFirstTry && changesNothing(editRequest(checked, seating, saved)))
			return onSaved(saved, { isUnchanged: true });
		assertSeatable(seating, venueData);
		if (isNow && ![today, nightOf(now, venue)].includes(values.date) && !(await mayDropDate(values.date)))
			return;
		if (isNow && !(await askIfPhoneBlacklisted(checked))) return;
		try {
			const result = await makingRoom((finishIds) =>
				saved
					? sendEdit(checked, finishIds)
					: createBooking({ id, ...createRequest(checked, seating), finishIds }),
			);
			if (result?.id) onSaved(result);
		} catch (error) {
			if (error.code === "overlap") {
				form.setValue("tableIds", seating.tableIds);
				throw tableJustTaken();
			}
			if (!["stale", "duplicate"].includes(error.code) || !error.reservation) throw error;
			if (!isActive(error.reservation)) {
				throw new ApiError({
					message: t("booking.closedMeanwhile", { status: t(`status.${error.reservation.status}`) }),
				});
			}
			continueFrom(readBooking(error.reservation));
			throw new ApiError({ message: t(`booking.conflict.${error.code}`) });
		}
	}

	return { saving, values, saved, isNow, seating, serviceDate, id };
}
