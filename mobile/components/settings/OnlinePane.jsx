import { LIMITS, onlineRulesSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useVenue } from "../../hooks/useVenue";
import { useVenueSettings } from "../../hooks/useVenueSettings";
import { publicAddress } from "../../services/venue";
import { Bound, Button, Card, Copyable, Stepper, Toggle } from "../ui";
import FormPane from "./FormPane";

export default function OnlinePane({ onDirty }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const saving = useVenueSettings(onlineRulesSchema);
	const { control } = saving;
	const link = publicAddress(venue, `/book/${venue.slug}`);
	return (
		<FormPane saving={saving} onDirty={onDirty}>
			<Card gap={16}>
				<Bound
					control={control}
					name="onlineEnabled"
					as={Toggle}
					label={t("online.enabled")}
					hint={t("online.enabledHint")}
				/>
				<Bound
					control={control}
					name="onlineMaxParty"
					as={Stepper}
					max={LIMITS.partySize}
					label={t("online.maxParty")}
				/>
				<Bound control={control} name="onlineDaysAhead" as={Stepper} min={0} label={t("online.daysAhead")} />
			</Card>
			<Card>
				<Copyable label={t("online.link")} sharedAs={t("pass.bookAt", { venue: venue.name })}>
					{link}
				</Copyable>
				<Button
					kind="secondary"
					icon="open-outline"
					label={t("online.open")}
					onPress={() => Linking.openURL(link)}
				/>
			</Card>
		</FormPane>
	);
}
