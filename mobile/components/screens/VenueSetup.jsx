// For an account with no venue: accept an invite, or set up a new venue.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useSavingForm } from "../../hooks/useSavingForm";
import { meQuery } from "../../services/account";
import { acceptInvite } from "../../services/staff";
import { createVenue } from "../../services/venue";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { suggestedVenue, venueFormSchema } from "../../utils/venueForm";
import { SignOutButton } from "../home";
import { Banner, Bound, Button, Page, SaveBar, Screen, TextField } from "../ui";
import { VenueFields } from "../venue";

export default function VenueSetup() {
	const { t } = useTranslation();
	const { email, invites = [], canCreateVenue } = useQuery(meQuery).data ?? {};
	const [defaultValues] = useState(suggestedVenue);
	const accept = useAction(acceptInvite);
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
			footer={canCreateVenue && <SaveBar saving={saving} label={t("setup.create")} />}
		>
			<Page width={640}>
				{invites.map(({ id, venueName, role }) => (
					<Banner
						key={id}
						tone="success"
						icon="mail"
						title={t("setup.invited", { venueName })}
						message={t(`role.${role}`)}
					>
						<Button
							writes
							kind="seated"
							label={t("setup.accept", { venueName })}
							isBusy={accept.isRunning}
							onPress={() => accept.run(id)}
						/>
					</Banner>
				))}
				{invites.length === 0 && (
					<Banner tone="info" message={t(canCreateVenue ? "setup.hint" : "setup.closed")} />
				)}
				{canCreateVenue && (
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
