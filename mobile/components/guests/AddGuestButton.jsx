// Adds a guest who has no booking, and opens their card.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGuestForm } from "../../hooks/useGuestForm";
import { addGuest } from "../../services/guests";
import { NEW_GUEST } from "../../utils/guestForm";
import { newId } from "../../utils/newId";
import { Button, FormDialog, IconButton } from "../ui";
import GuestFields from "./GuestFields";

function AddGuestDialog({ onClose }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [id] = useState(newId);
	const open = (guestId) => navigation.navigate("GuestCard", { id: guestId });
	const { saving, otherId } = useGuestForm(NEW_GUEST, async (values) => {
		await addGuest({ ...values, id });
		onClose();
		open(id);
	});
	// The dialog waits behind that card, with what was typed.
	const offer = otherId && (
		<Button isLarge kind="secondary" label={t("guest.openOther")} onPress={() => open(otherId)} />
	);
	return (
		<FormDialog title={t("guest.add")} saving={saving} otherAction={offer} onClose={onClose}>
			<GuestFields form={saving.form} />
		</FormDialog>
	);
}

export default function AddGuestButton() {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton writes icon="add" label={t("guest.add")} onPress={() => setIsOpen(true)} />
			{isOpen && <AddGuestDialog onClose={() => setIsOpen(false)} />}
		</>
	);
}
