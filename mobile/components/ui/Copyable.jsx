// Text that someone has to carry elsewhere: an address, a secret, a command. A link with `sharedAs` can be shared too.
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { copyText, hasShareSheet, shareLink } from "../../src/storage/passText";
import { showToast, withSystemSheet } from "../../src/stores/useOverlayStore";
import Button from "./Button";
import Field from "./Field";
import { inputStylesFor } from "./inputStyles";
import Stack from "./Stack";
import Text from "./Text";

const mailOf = ({ title, url }) =>
	`mailto:?subject=${encodeURIComponent(title)}&body=${encodeURIComponent(url)}`;

function ShareButton(link) {
	const { t } = useTranslation();
	const share = () =>
		hasShareSheet() ? withSystemSheet(() => shareLink(link)) : Linking.openURL(mailOf(link));
	return (
		<Button
			fills
			kind="secondary"
			icon="share-outline"
			label={hasShareSheet() ? t("pass.share") : t("pass.mail")}
			onPress={() => share().catch((error) => showToast("error", t("pass.notShared"), error.message))}
		/>
	);
}

export default function Copyable({ children: text, sharedAs, testID, ...field }) {
	const { t } = useTranslation();
	const input = useStyles(inputStylesFor);

	async function handleCopy() {
		if (await copyText(text).catch(() => false)) showToast("success", t("pass.copied"));
		else showToast("error", t("pass.notCopied"), t("pass.notCopiedHint"));
	}

	return (
		<Field {...field}>
			<Text selectable testID={testID} variant="small" tone="text" style={[input.box, styles.code]}>
				{text}
			</Text>
			<Stack wraps gap={8}>
				<Button
					fills={Boolean(sharedAs)}
					kind="secondary"
					icon="copy-outline"
					label={t("pass.copy")}
					aria-label={t("pass.copyNamed", { name: field.label })}
					onPress={handleCopy}
				/>
				{Boolean(sharedAs) && <ShareButton title={sharedAs} url={text} />}
			</Stack>
		</Field>
	);
}

const styles = StyleSheet.create({
	code: { minHeight: 0, fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace" },
});
