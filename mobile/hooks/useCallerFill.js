import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useCaller } from "./useCaller";

/** Fills a form's name from a known guest's phone, and its partner from a partner's. */
export function useCallerFill(form) {
	const caller = useCaller(useWatch({ control: form.control, name: "phone" }));
	const knownName = caller.guest?.name ?? "";
	const partnerId = caller.partner?.archived ? undefined : caller.partner?.id;
	const filledName = useRef("");

	// A name that was typed is never replaced, and one that was filled goes with its phone.
	useEffect(() => {
		const name = form.getValues("guestName");
		if (name === undefined || (name !== "" && name !== filledName.current)) return;
		filledName.current = knownName;
		form.setValue("guestName", knownName, { shouldValidate: form.formState.isSubmitted });
	}, [form, knownName]);

	useEffect(() => {
		if (!partnerId || !form.getFieldState("phone").isDirty) return;
		form.setValue("source", "partner", { shouldDirty: true });
		form.setValue("partnerId", partnerId, { shouldDirty: true });
	}, [form, partnerId]);

	return caller;
}
