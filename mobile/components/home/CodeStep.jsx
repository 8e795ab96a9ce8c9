import { codeCheckSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useSavingForm } from "../../hooks/useSavingForm";
import { requestCode, verifyCode } from "../../services/account";
import { showToast } from "../../src/stores/useOverlayStore";
import { beginSession } from "../../src/stores/useSessionStore";
import { Banner, Bound, Button, Stack, TextField } from "../ui";

export default function CodeStep({ email, notice, onBack }) {
	const { t } = useTranslation();
	const { control, submit, isSaving, refusal } = useSavingForm({
		schema: codeCheckSchema.pick({ code: true }),
		defaultValues: { code: "" },
		save: async ({ code }) => beginSession((await verifyCode(email, code)).token),
	});
	const resend = useAction(async () => {
		await requestCode(email);
		showToast("success", t("signIn.resent"));
	}, t("signIn.notResent"));
	return (
		<>
			<Bound
				control={control}
				name="code"
				as={TextField}
				kind="code"
				autoFocus
				label={t("signIn.code")}
				onSubmitEditing={submit}
			/>
			{Boolean(refusal) && <Banner tone="error" message={refusal} />}
			{Boolean(notice) && !refusal && <Banner tone="info" message={notice} />}
			<Button isLarge label={t("signIn.submit")} isBusy={isSaving} onPress={submit} />
			<Stack wraps gap={0}>
				<Button fills kind="quiet" label={t("signIn.otherAddress")} onPress={onBack} />
				<Button
					fills
					kind="quiet"
					label={t("signIn.resend")}
					isBusy={resend.isRunning}
					onPress={resend.run}
				/>
			</Stack>
		</>
	);
}
