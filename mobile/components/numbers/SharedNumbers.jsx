// A partner's numbers that are on a guest card too, for the manager to give to one or the other.
import { useNavigation } from "@react-navigation/native";
import { formatPhone } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { askToTakeOver, clashCard, clashTitle } from "../../hooks/askToTakeOver";
import { useAction } from "../../hooks/useAction";
import { savePartner } from "../../services/partners";
import { askFirst } from "../../src/stores/useOverlayStore";
import { Banner, Button, Stack } from "../ui";

function SharedNumber({ partner, clash }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const giveToPartner = useAction(async () => {
		const answer = await askToTakeOver(clash);
		if (answer) await savePartner(partner.id, { takeOver: [answer] });
	});
	const leaveWithGuest = useAction(async () => {
		const isSure = await askFirst({
			title: t("sharedNumber.askLeave", { phone: formatPhone(clash.phone), partner: partner.name }),
			message: t("sharedNumber.leaveHint"),
			label: t("sharedNumber.leave"),
		});
		if (isSure)
			await savePartner(partner.id, { phones: partner.phones.filter((phone) => phone !== clash.phone) });
	});
	const answer = (label, action) => (
		<Button
			writes
			kind="secondary"
			label={label}
			disabled={giveToPartner.isRunning || leaveWithGuest.isRunning}
			onPress={() => action.run()}
		/>
	);
	return (
		<Banner title={clashTitle(clash)} message={`${clashCard(clash)} ${t("sharedNumber.whose")}`}>
			<Stack wraps gap={8}>
				{answer(t("sharedNumber.partners"), giveToPartner)}
				{answer(t("sharedNumber.guests"), leaveWithGuest)}
				<Button
					kind="secondary"
					label={t("sharedNumber.openCard")}
					onPress={() => navigation.navigate("GuestCard", { id: clash.guestId })}
				/>
			</Stack>
		</Banner>
	);
}

export default function SharedNumbers({ partner }) {
	// A copy kept from before an upgrade has no `clashes`.
	return partner.clashes?.map((clash) => <SharedNumber key={clash.phone} partner={partner} clash={clash} />);
}
