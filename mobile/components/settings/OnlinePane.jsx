import { LIMITS, MOST_COVERS_PER_SLOT, MOST_LEAD_MIN, onlineRulesSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useVenue } from "../../hooks/useVenue";
import { useVenueSettings } from "../../hooks/useVenueSettings";
import { publicAddress } from "../../services/venue";
import { Bound, Button, Card, Copyable, Stepper, Toggle } from "../ui";
import { OptionalNumberField } from "../venue";
import FormPane from "./FormPane";

const USUAL_COVERS_PER_SLOT = 20;

const frameOf = (link, title) =>
	`<iframe src="${link}" title="${title}" style="width:100%;height:720px;border:0"></iframe>`;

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
				<Bound
					control={control}
					name="onlineLeadMin"
					as={Stepper}
					min={0}
					max={MOST_LEAD_MIN}
					step={15}
					label={t("online.lead")}
				/>
				<OptionalNumberField
					control={control}
					name="onlineMaxCoversPerSlot"
					usual={USUAL_COVERS_PER_SLOT}
					switchLabel={t("online.limitCovers")}
					hintOn={t("online.limitCoversOn")}
					hintOff={t("online.limitCoversOff")}
					label={t("online.maxCovers", { minutes: venue.slotStepMin })}
					max={MOST_COVERS_PER_SLOT}
				/>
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
			<Card>
				<Copyable label={t("online.frame")} hint={t("online.frameHint")}>
					{frameOf(link, t("online.frameTitle"))}
				</Copyable>
			</Card>
		</FormPane>
	);
}
