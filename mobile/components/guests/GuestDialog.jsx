// Edits a card. A phone that is on another card leads a manager to merging the two.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGuestForm } from "../../hooks/useGuestForm";
import { useVenue } from "../../hooks/useVenue";
import { editGuest } from "../../services/guests";
import { showToast } from "../../src/stores/useOverlayStore";
import { editOf, formValuesOf, listsAfterMerge } from "../../utils/guestForm";
import { Button, FormDialog } from "../ui";
import GuestFields from "./GuestFields";
import MergeDialog from "./MergeDialog";

export default function GuestDialog({ guest, onClose }) {
	const { t } = useTranslation();
	const { venue, isManager } = useVenue();
	// The card as the form started from it. `guest` moves on with colleagues' edits.
	const [card, setCard] = useState(guest);
	const [mergingId, setMergingId] = useState(null);
	const { saving, otherId } = useGuestForm(card, (values, changed) =>
		editGuest(card.id, editOf(card, changed, values)).then(onClose),
	);
	const { form } = saving;

	function carryOnWith(merged) {
		const [typed, saved] = [form.getValues(), formValuesOf(merged)];
		const unsaved = Object.entries({
			...saving.changedOf(typed),
			...listsAfterMerge(card, merged, typed, venue),
		}).filter(([name, value]) => String(value) !== String(saved[name]));
		showToast("success", t("merge.done"), unsaved.length > 0 ? t("merge.saveTheRest") : undefined);
		if (unsaved.length === 0) return onClose();
		setMergingId(null);
		setCard(merged);
		form.reset(saved);
		for (const [name, value] of unsaved) form.setValue(name, value, { shouldDirty: true });
	}

	const offer = isManager && otherId && (
		<Button isLarge writes kind="secondary" label={t("merge.offer")} onPress={() => setMergingId(otherId)} />
	);
	return (
		<FormDialog title={t("guest.edit")} saving={saving} otherAction={offer} onClose={onClose}>
			<GuestFields form={form} />
			{mergingId && (
				<MergeDialog
					guestId={card.id}
					otherId={mergingId}
					onMerged={carryOnWith}
					onClose={() => setMergingId(null)}
				/>
			)}
		</FormDialog>
	);
}
