// The reservation form, phone first: one column on phones and two on tablets.
import { isDayClosedTo, placementWarnings, tableNames } from "@reservation-book/rules";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBookingForm } from "../../hooks/useBookingForm";
import { useIsInView } from "../../hooks/useIsInView";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useMoment } from "../../hooks/useMoment";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useVenue } from "../../hooks/useVenue";
import { useOverlayStore } from "../../src/stores/useOverlayStore";
import { nameStart } from "../../utils/bookingForm";
import { joinFacts } from "../../utils/format";
import { PartySizeField, PhoneField, TableChooser } from "../bookings";
import { SourceFields } from "../partners";
import { Banner, Bound, Card, Page, SaveBar, Screen, Stack, TextField } from "../ui";
import WhenFields from "./WhenFields";

const MOST_NAMED = 4;

export default function BookingEditor({ booking, defaultValues, onSaved }) {
	const { t } = useTranslation();
	const { venue, staff, isManager } = useVenue();
	const { now, today } = useMoment();
	const { isWide } = useScreenSize();
	const isInView = useIsInView();
	const state = useBookingForm({ booking, defaultValues, onSaved: (...result) => handleSaved(...result) });
	const { saving, values, saved, isNow, seating, serviceDate, id } = state;
	const { control, form } = saving;
	const liftGuard = useLeaveGuard(saving);

	useEffect(() => {
		if (!isInView) return;
		useOverlayStore.setState({ isFormShown: true });
		return () => useOverlayStore.setState({ isFormShown: false });
	}, [isInView]);

	function handleSaved(...result) {
		liftGuard();
		onSaved(...result);
	}

	const planned = {
		...seating.visit,
		partySize: seating.partySize,
		status: isNow ? "seated" : saved?.status,
	};
	const warnings = planned.startAt ? placementWarnings(planned, seating.tables, { venue, now }) : [];
	const isDayClosed = !isNow && isDayClosedTo({ serviceDate }, { role: staff.role, today });

	const who = (
		<>
			<PhoneField form={form} bookingId={id} autoFocus={!booking && !defaultValues.phone} />
			<Bound control={control} name="guestName" as={TextField} kind="name" label={t("booking.guestName")} />
			<Bound control={control} name="partySize" as={PartySizeField} />
			<SourceFields
				control={control}
				bookingId={id}
				savedPartnerId={saved?.partnerId}
				offersArchived={isManager && Boolean(saved)}
			/>
		</>
	);
	const where = (
		<>
			<WhenFields form={form} values={values} saved={saved} isNow={isNow} seating={seating} />
			{isDayClosed && (
				<Banner message={saved?.status === "seated" ? t("booking.dayOverSeated") : t("booking.dayOver")} />
			)}
			{!isDayClosed && warnings.length > 0 && (
				<Banner message={warnings.map((code) => t(`warning.${code}`)).join(" ")} />
			)}
			{Boolean(planned.startAt) && (
				<Bound control={control} name="tableIds" as={TableChooser} seating={seating} />
			)}
		</>
	);
	const notes = (
		<>
			<Bound
				control={control}
				name="wishes"
				as={TextField}
				kind="lines"
				label={t("booking.wishes")}
				hint={t("booking.wishesHint")}
			/>
			<Bound control={control} name="note" as={TextField} kind="lines" label={t("booking.note")} />
		</>
	);

	// On a phone the day, time and table can be below the fold, so the button repeats them.
	const when = !isNow && planned.startAt && nameStart(planned.startAt, venue, today);
	const count = seating.tables.length;
	const at = count > MOST_NAMED ? t("choice.tables", { count }) : tableNames(seating.tables);
	const verb = isNow ? t("moves.seated") : t("common.save");
	const Column = isWide ? Card : Stack;
	return (
		<Screen
			title={saved ? t("booking.edit") : t("booking.new")}
			footer={<SaveBar saving={saving} label={joinFacts(verb, when, at)} />}
		>
			<Page width={isWide ? 1040 : 560}>
				<Stack isRow={isWide} gap={16} style={isWide && styles.columns}>
					<Column gap={16} fills={isWide}>
						{who}
						{isWide && notes}
					</Column>
					<Column gap={16} fills={isWide}>
						{where}
						{!isWide && notes}
					</Column>
				</Stack>
			</Page>
		</Screen>
	);
}

const styles = StyleSheet.create({ columns: { alignItems: "flex-start" } });
