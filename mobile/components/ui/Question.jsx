// Draws what `ask` asks. The system's alert does nothing in a browser.
import { useTranslation } from "react-i18next";
import { useOverlayStore } from "../../src/stores/useOverlayStore";
import Button from "./Button";
import Dialog from "./Dialog";
import Stack from "./Stack";
import Text from "./Text";

export default function Question() {
	const { t } = useTranslation();
	const question = useOverlayStore((overlays) => overlays.question);
	if (!question) return null;
	const { title, message, choices, answer } = question;
	return (
		<Dialog title={title} width={400} onClose={() => answer(null)}>
			{Boolean(message) && <Text>{message}</Text>}
			<Stack gap={8}>
				{choices.map(({ label, value, kind }) => (
					<Button key={label} kind={kind} label={label} onPress={() => answer(value)} />
				))}
				<Button kind="secondary" label={t("common.goBack")} onPress={() => answer(null)} />
			</Stack>
		</Dialog>
	);
}
