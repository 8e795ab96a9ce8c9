import { readPhone } from "@reservation-book/rules";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { guestByPhoneQuery } from "../services/guests";
import { useDebounced } from "./useDebounced";
import { useKnownGuest } from "./useKnownGuest";
import { useVenue } from "./useVenue";

const WARM_UP_AFTER_MS = 200;

/** Whose number is being typed: a `partner`'s, a `known` guest's, or nobody's yet. */
function useCaller(typed) {
	const { venue, partners } = useVenue();
	const { phone = null } = useMemo(() => readPhone(typed, venue.country), [typed, venue.country]);
	// The first reading of a country's number compiles its patterns, which the first key should not wait for.
	useEffect(() => {
		const timer = setTimeout(readPhone, WARM_UP_AFTER_MS, "0123456789", venue.country);
		return () => clearTimeout(timer);
	}, [venue.country]);
	const partner = partners.find(({ phones }) => phones.includes(phone)) ?? null;
	const isSettled = useDebounced(phone) === phone;
	const card = useQuery({
		...guestByPhoneQuery(phone),
		enabled: isSettled && phone !== null && !partner,
	});
	const known = useKnownGuest(card, { phone: partner ? null : phone });
	return { partner, known };
}

/** Fills a form's name from a known guest's phone, and its partner from a partner's. */
export function useCallerFill(form) {
	const phone = useWatch({ control: form.control, name: "phone" });
	const [firstPhone] = useState(phone);
	const isSavedPhone = Boolean(phone) && phone === firstPhone;
	const caller = useCaller(phone);
	const knownName = caller.known?.guest?.name ?? "";
	const partnerId = caller.partner?.archived ? undefined : caller.partner?.id;
	const filledName = useRef(form.getValues("nameFromCard") ? form.getValues("guestName") : "");
	const filledPartner = useRef(null);
	const tappedPartnerId = useRef(null);

	// Only a tap has a `type`, and a tap on the chip that is chosen already counts too.
	useEffect(() => {
		const { unsubscribe } = form.watch((values, { name, type }) => {
			if (!type || !["source", "partnerId"].includes(name)) return;
			filledPartner.current = null;
			if (name === "partnerId") tappedPartnerId.current = values.partnerId;
		});
		return unsubscribe;
	}, [form]);

	// A name that was typed is never replaced, and one that was filled goes with its phone.
	useEffect(() => {
		const name = form.getValues("guestName");
		if (name === undefined || (name !== "" && name !== filledName.current)) return;
		// A saved booking keeps its name while its card is still loading.
		if (isSavedPhone && !knownName) return;
		filledName.current = knownName;
		if (name !== knownName)
			form.setValue("guestName", knownName, { shouldValidate: form.formState.isSubmitted });
	}, [form, knownName, isSavedPhone]);

	// So does a filled partner, whose number may be just the start of a stranger's. A tap or a reference keeps it.
	useEffect(() => {
		function attribute(source, id) {
			form.setValue("source", source, { shouldDirty: true });
			form.setValue("partnerId", id, { shouldDirty: true });
		}
		const [typed, filled] = [form.getValues(), filledPartner.current];
		if (filled && typed.source === "partner" && typed.partnerId === filled.partnerId && !typed.partnerRef) {
			attribute(...filled.before);
		}
		filledPartner.current = null;
		const [source, chosenId] = form.getValues(["source", "partnerId"]);
		const isTapped = source === "partner" && Boolean(chosenId) && chosenId === tappedPartnerId.current;
		if (isTapped || !partnerId || !form.getFieldState("phone").isDirty) return;
		filledPartner.current = { partnerId, before: [source, chosenId] };
		attribute("partner", partnerId);
	}, [form, partnerId]);

	return caller;
}
