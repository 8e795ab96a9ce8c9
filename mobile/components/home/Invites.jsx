// Each waiting invite, with the button that accepts it or the reason why it cannot be.
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useInvites } from "../../hooks/useInvites";
import { acceptInvite } from "../../services/staff";
import { askFirst } from "../../src/stores/useOverlayStore";
import { Banner, Button } from "../ui";

export default function Invites() {
	const { t } = useTranslation();
	const { invites, ownVenue, obstacle } = useInvites();
	const accept = useAction(acceptInvite);

	async function handleJoin({ id, venueName }) {
		const names = { own: ownVenue?.name, venueName };
		const question = {
			title: t("setup.dropTitle", names),
			message: t("setup.dropMessage", names),
			label: t("setup.dropLabel"),
		};
		if (!ownVenue || (await askFirst(question))) accept.run(id);
	}

	return invites.map(({ id, venueName, role }) => (
		<Banner
			key={id}
			tone={obstacle ? "info" : "accent"}
			icon="mail"
			title={t("setup.invited", { venueName })}
			message={obstacle ?? t("setup.yourRole", { role: t(`role.${role}`) })}
		>
			{!obstacle && (
				<Button
					isLarge
					writes
					label={t("setup.accept", { venueName })}
					isBusy={accept.isRunning}
					onPress={() => handleJoin({ id, venueName })}
				/>
			)}
		</Banner>
	));
}
