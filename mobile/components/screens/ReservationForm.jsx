// A new booking, an edit of `id`, or a copy of `againId`. Other parameters fill a new form.
import { StackActions } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { bookingQuery } from "../../services/reservations";
import { showToast } from "../../src/stores/useOverlayStore";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { nameStart, newValues, valuesOf, valuesToBookAgain } from "../../utils/bookingForm";
import { joinFacts, partyName } from "../../utils/format";
import { BookingEditor } from "../booking-form";
import { NotLoaded, Screen } from "../ui";

// The form shows the others before saving, but cannot always know these in time.
const LATE_WARNINGS = ["blocked", "blacklisted", "duplicate_partner_ref"];

function LoadedForm({ navigation, routeKey, params, original }) {
	const { t } = useTranslation();
	const { venue, staff, tableLabels } = useVenue();
	const moment = useMoment();
	const [defaultValues] = useState(() => {
		if (params.id) return valuesOf(original, venue);
		return params.againId
			? valuesToBookAgain(original, venue, { ...moment, role: staff.role })
			: newValues(params, venue, moment);
	});

	function announce(saved) {
		const warnings = saved.warnings
			.filter((code) => LATE_WARNINGS.includes(code))
			.map((code) => t(`warning.${code}`));
		const facts = joinFacts(nameStart(saved.startAt, venue), tableLabels(saved.tableIds));
		showToast(
			warnings.length > 0 ? "warning" : "success",
			t("booking.saved", { name: partyName(saved) }),
			[facts, ...warnings].join("\n"),
		);
	}

	function handleSaved(saved, { isUnchanged } = {}) {
		if (isUnchanged) showToast("warning", t("choice.unchanged"));
		else announce(saved);

		// A call may have opened another form over this one while it was saving.
		if (!navigation.isFocused())
			return navigation.dispatch({
				...StackActions.pop(),
				source: routeKey,
				target: navigation.getState().key,
			});

		const below = navigation.getState().routes.at(-2);
		const tab = below.name === "Home" && (below.state?.routes[below.state.index ?? 0].name ?? "DayBook");
		const date = saved.serviceDate === moment.today ? undefined : saved.serviceDate;
		if (tab === "DayBook")
			navigation.popTo("Home", { screen: "DayBook", params: { date, focusAt: saved.startAt } });
		else navigation.goBack();
		// A past booking made again still needs its outcome.
		if (params.againId && saved.endAt <= moment.now) openBooking(saved);
	}

	return (
		<BookingEditor
			booking={params.id ? original : null}
			defaultValues={defaultValues}
			onSaved={handleSaved}
		/>
	);
}

export default function ReservationForm({ navigation, route: { key, params = {} } }) {
	const { t } = useTranslation();
	const originalId = params.id ?? params.againId;
	const original = useQuery({ ...bookingQuery(originalId), enabled: Boolean(originalId) });
	if (!originalId || original.data)
		return <LoadedForm navigation={navigation} routeKey={key} params={params} original={original.data} />;
	return (
		<Screen title={t("booking.edit")}>
			<NotLoaded query={original} />
		</Screen>
	);
}
