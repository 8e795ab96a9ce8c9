import { useState } from "react";
import { useTranslation } from "react-i18next";
import { revokeToken } from "../../services/account";
import { endSession } from "../../src/stores/useSessionStore";
import { Button } from "../ui";

export default function SignOutButton({ kind = "danger" }) {
	const { t } = useTranslation();
	const [isBusy, setIsBusy] = useState(false);

	// Offline the server cannot be told, and the device must be wiped all the same.
	async function handlePress() {
		setIsBusy(true);
		await revokeToken().catch(() => {});
		await endSession();
	}

	return (
		<Button
			kind={kind}
			icon="log-out-outline"
			label={t("account.signOut")}
			isBusy={isBusy}
			onPress={handlePress}
		/>
	);
}
