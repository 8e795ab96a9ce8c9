// A partner's own booking link. It is not in index.js, which would put the QR library in the first load.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS } from "../../constants/tokens";
import { useAction } from "../../hooks/useAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { linkQuery, makeLink, turnLinkOff } from "../../services/partnerLinks";
import { publicAddress } from "../../services/venue";
import { askFirst } from "../../src/stores/useOverlayStore";
import { Banner, Button, Card, Copyable, Stack, Text } from "../ui";

export default function PartnerLink({ partner: { id, name, archived } }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { data: link, error } = useLiveQuery(linkQuery(id));
	const url = link?.path && publicAddress(venue, link.path);
	const stopsTheLink = (title, label) =>
		askFirst({ title, label, message: t("partnerLink.stops", { name }) });

	const make = useAction(async () => {
		if (!url || (await stopsTheLink(t("partnerLink.askReplace"), t("partnerLink.replace"))))
			await makeLink(id);
	});
	const turnOff = useAction(async () => {
		if (await stopsTheLink(t("partnerLink.askTurnOff"), t("partnerLink.turnOff"))) await turnLinkOff(id);
	});
	const isBusy = make.isRunning || turnOff.isRunning;

	if (archived && !url) return null;
	return (
		<Card title={t("partnerLink.title")}>
			<Text tone="secondary">{archived ? t("partnerLink.archived") : t("partnerLink.hint", { name })}</Text>
			{!link && <Text tone="muted">{error?.message ?? t("common.loading")}</Text>}
			{link && !url && (
				<Button
					writes
					kind="secondary"
					icon="link"
					label={t("partnerLink.make")}
					isBusy={isBusy}
					onPress={make.run}
				/>
			)}
			{url && !archived && (
				<>
					{!venue.onlineEnabled && (
						<Banner title={t("partnerLink.onlineOff")} message={t("partnerLink.onlineOffHint")} />
					)}
					<View accessible role="img" aria-label={t("partnerLink.code")} style={styles.code}>
						<QRCode value={url} size={220} quietZone={28} />
					</View>
					<Copyable label={t("partnerLink.address")} sharedAs={t("pass.bookAt", { venue: venue.name })}>
						{url}
					</Copyable>
				</>
			)}
			{url && (
				<Stack wraps gap={8}>
					{!archived && (
						<Button
							writes
							fills
							kind="secondary"
							label={t("partnerLink.replace")}
							disabled={isBusy}
							onPress={make.run}
						/>
					)}
					<Button
						writes
						fills
						kind="danger"
						label={t("partnerLink.turnOff")}
						disabled={isBusy}
						onPress={turnOff.run}
					/>
				</Stack>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	code: { alignSelf: "center", borderRadius: RADIUS.sm, overflow: "hidden" },
});
