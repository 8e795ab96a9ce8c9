// Connects the venue's phone system, which posts each call with a secret.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useVenue } from "../../hooks/useVenue";
import { connectLine, disconnectLine } from "../../services/calls";
import { publicAddress } from "../../services/venue";
import { askFirst } from "../../src/stores/useOverlayStore";
import { Banner, Button, Card, Copyable, Page } from "../ui";

const SAMPLE_EVENT = JSON.stringify({ externalId: "call-1", fromNumber: "+493023125001", direction: "in" });

const sampleRequest = (address, secret) =>
	[
		`curl ${address}`,
		`-H 'Authorization: Bearer ${secret}'`,
		"-H 'Content-Type: application/json'",
		`-d '${SAMPLE_EVENT}'`,
	].join(" \\\n  ");

export default function LinePane() {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const [secret, setSecret] = useState(null);
	const address = publicAddress(venue, "/telephony/events");
	const stopsTheLine = (title, label) => askFirst({ title, label, message: t("line.stops") });

	const connect = useAction(async () => {
		if (venue.lineConfigured && !(await stopsTheLine(t("line.askRenew"), t("line.renew")))) return;
		setSecret((await connectLine()).secret);
	});
	const disconnect = useAction(async () => {
		if (!(await stopsTheLine(t("line.askDisconnect"), t("line.disconnect")))) return;
		await disconnectLine();
		setSecret(null);
	});

	return (
		<Page>
			{venue.lineConfigured ? (
				<Banner tone="success" title={t("line.connected")} />
			) : (
				<Banner tone="info" icon="call" title={t("line.none")} message={t("line.noneHint")} />
			)}
			<Button
				writes
				kind={venue.lineConfigured ? "secondary" : "primary"}
				label={venue.lineConfigured ? t("line.renew") : t("line.connect")}
				disabled={connect.isRunning}
				onPress={connect.run}
			/>
			<Card gap={16} title={t("line.forSystem")}>
				{secret && (
					<Copyable testID="line-secret" label={t("line.secret")} hint={t("line.secretHint")}>
						{secret}
					</Copyable>
				)}
				<Copyable label={t("line.address")} hint={t("line.addressHint")}>
					{address}
				</Copyable>
				<Copyable label={t("line.sample")}>{sampleRequest(address, secret ?? "SECRET")}</Copyable>
			</Card>
			{venue.lineConfigured && (
				<Button
					writes
					kind="danger"
					label={t("line.disconnect")}
					disabled={disconnect.isRunning}
					onPress={disconnect.run}
				/>
			)}
		</Page>
	);
}
