// For an account with no venue: accept an invite, or set up a new venue.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { meQuery } from "../../services/account";
import { createVenue } from "../../services/venue";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { suggestedVenue, venueFormSchema } from "../../utils/venueForm";
import { Invites, SignOutButton } from "../home";
import { Banner, Bound, Button, Page, SaveBar, Screen, TextField } from "../ui";
import { VenueFields } from "../venue";

export default function VenueSetup() {
	const { t } = useTranslation();
	const { email, invites = [], canCreateVenue } = useQuery(meQuery).data ?? {};
	const [defaultValues] = useState(suggestedVenue);
	const [wantsOwnVenue, setWantsOwnVenue] = useState(false);
	const hasForm = canCreateVenue && (invites.length === 0 || wantsOwnVenue);
	const saving = useSavingForm({
		schema: venueFormSchema,
		defaultValues,
		async save(venue) {
			await createVenue(venue);
			useSessionStore.setState({ hasJustCreatedVenue: true });
		},
	});

	return (
		<Screen
			title={t("screens.VenueSetup")}
			subtitle={email}
			footer={hasForm && <SaveBar saving={saving} label={t("setup.create")} />}
		>
			<Page width={640}>
				<Invites />
				{invites.length === 0 && (
					<Banner tone="info" message={t(canCreateVenue ? "setup.hint" : "setup.closed")} />
				)}
				{canCreateVenue && !hasForm && (
					<Button kind="secondary" label={t("setup.createInstead")} onPress={() => setWantsOwnVenue(true)} />
				)}
				{hasForm && (
					<VenueFields isNew form={saving.form}>
						<Bound
							control={saving.control}
							name="managerName"
							as={TextField}
							kind="name"
							label={t("setup.yourName")}
						/>
					</VenueFields>
				)}
				<SignOutButton kind="secondary" />
			</Page>
		</Screen>
	);
}
