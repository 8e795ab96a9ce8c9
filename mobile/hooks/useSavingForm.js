import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { refreshAll } from "../src/config/queryClient";
import { editedOf, withEditsKept } from "../utils/formEdits";

const firstMessage = (errors) =>
	typeof errors?.message === "string"
		? errors.message
		: Object.values(errors ?? {})
				.filter(Boolean)
				.map(firstMessage)
				.find(Boolean);

const KEEP_MESSAGES = { keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true };

// A save is left to finish first, since a reset would end its busy state.
function useFollowing(form, latest, isPaused) {
	const stamp = JSON.stringify(latest);
	const followed = useRef(stamp);
	const follow = useEffectEvent(() => {
		const values = withEditsKept(latest, form.getValues(), form.formState.defaultValues);
		form.reset(latest, KEEP_MESSAGES);
		form.reset(values, { ...KEEP_MESSAGES, keepDefaultValues: true });
	});
	useEffect(() => {
		if (isPaused || followed.current === stamp) return;
		followed.current = stamp;
		follow();
	}, [stamp, isPaused]);
}

/**
 * A form that checks with `schema` and then calls `save(values)`. What was typed stays on any failure,
 * and a refusal stays until something is changed.
 * A server's message lands on its field, and `problem` repeats the first one beside the Save button.
 * With `follows`, the fields that nobody has edited keep up with `defaultValues`.
 */
export function useSavingForm({ schema, defaultValues, follows = false, save }) {
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const [refusal, setRefusal] = useState(null);
	const isInFlight = useRef(false);
	const { errors, isSubmitting, isDirty } = form.formState;
	useFollowing(form, follows ? defaultValues : null, isSubmitting);

	// One field can mend another's error, as a phone does a missing name. Only the schema's errors have a type.
	const reconsider = useEffectEvent((changedName) => {
		if (refusal) setRefusal(null);
		const others = Object.keys(errors).filter((name) => name !== changedName && errors[name]?.type);
		if (others.length > 0) form.trigger(others);
	});
	useEffect(
		() => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && reconsider(name) }),
		[form],
	);

	async function trySave(values) {
		try {
			await save(values);
		} catch (error) {
			const fields = Object.entries(error.fields ?? {}).filter(
				([name]) => name.split(".")[0] in defaultValues,
			);
			for (const [name, message] of fields) form.setError(name, { message });
			if (fields.length === 0) setRefusal(error.message);
		}
		refreshAll();
	}

	async function submit() {
		if (isInFlight.current) return;
		isInFlight.current = true;
		setRefusal(null);
		await form
			.handleSubmit(trySave)()
			.finally(() => (isInFlight.current = false));
	}

	/** Sending only these keeps a colleague's changes to the other fields. */
	const changedOf = (values) => editedOf(values, form.getValues(), form.formState.defaultValues);

	return {
		form,
		control: form.control,
		submit,
		changedOf,
		isSaving: isSubmitting,
		isDirty,
		refusal,
		setRefusal,
		problem: firstMessage(errors) ?? refusal,
	};
}
