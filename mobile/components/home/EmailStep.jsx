import { codeRequestSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSavingForm } from "../../hooks/useSavingForm";
import { requestCode } from "../../services/account";
import { t as translate } from "../../src/config/i18n";
import { CAN_CHOOSE_SERVER, readServerAddress } from "../../src/config/serverAddress";
import { serverAddress } from "../../src/stores/usePreferencesStore";
import { chooseServer } from "../../src/stores/useSessionStore";
import { Banner, Bound, Button, TextField } from "../ui";

const schema = codeRequestSchema.extend({
	server: z
		.string()
		.transform(readServerAddress)
		.refine(Boolean, { error: () => translate("signIn.noServer") }),
});

export default function EmailStep({ email, onSent }) {
	const { t } = useTranslation();
	const { control, submit, isSaving, refusal } = useSavingForm({
		schema,
		defaultValues: { email, server: serverAddress() },
		async save(values) {
			if (CAN_CHOOSE_SERVER) await chooseServer(values.server);
			// Past the limit no new code is sent, but the ones in the inbox still work.
			const notice = await requestCode(values.email).then(
				() => null,
				(error) => (error.codeSent ? error.message : Promise.reject(error)),
			);
			onSent(values.email, notice);
		},
	});
	return (
		<>
			{CAN_CHOOSE_SERVER && (
				<Bound control={control} name="server" as={TextField} kind="url" label={t("signIn.server")} />
			)}
			<Bound
				control={control}
				name="email"
				as={TextField}
				kind="email"
				label={t("common.email")}
				onSubmitEditing={submit}
			/>
			{Boolean(refusal) && <Banner tone="error" message={refusal} />}
			<Button isLarge label={t("signIn.sendCode")} isBusy={isSaving} onPress={submit} />
		</>
	);
}
