// What must be read before anything else about a `useKnownGuest`, or that it could not be checked.
import { useTranslation } from "react-i18next";
import { Banner, Button, Fact } from "../ui";

export default function GuestWarnings({ known }) {
	const { t } = useTranslation();
	if (!known) return null;
	const { guest, hasFacts, hasFailed, isChecking, retry } = known;
	return (
		<>
			{guest?.allergies.length > 0 && (
				<Banner
					tone="error"
					icon="warning"
					title={t("noteKind.allergy")}
					message={guest.allergies.join("\n")}
				/>
			)}
			{guest?.listStatus === "black" && (
				<Banner tone="error" icon="ban" title={t("guest.blacklisted")} message={guest.listReason} />
			)}
			{!hasFacts && hasFailed && (
				<Banner title={t("marks.notLoaded")} message={t("blacklist.unchecked")}>
					<Button kind="secondary" label={t("known.checkAgain")} onPress={retry} />
				</Banner>
			)}
			{isChecking && (
				<Fact variant="small" icon="time-outline">
					{t("known.checking")}
				</Fact>
			)}
		</>
	);
}
