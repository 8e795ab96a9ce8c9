// A period's online requests that came with a partner's number, each credited with one tap.
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { useAction } from "../../hooks/useAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { uncreditedQuery } from "../../services/numbers";
import { editBooking } from "../../services/reservations";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { pauseTaps } from "../../src/stores/useOverlayStore";
import { formatDate, formatPeople, joinFacts, partyName } from "../../utils/format";
import { Banner, Button, ListRow } from "../ui";

// The rest come up as these are credited.
const SHOWN = 20;

function Request({ booking }) {
	const { t } = useTranslation();
	const { partnerName } = useVenue();
	const { id, version, contactPartnerId: partnerId, serviceDate, partySize } = booking;
	const [name, partner] = [partyName(booking), partnerName(partnerId)];
	const credit = useAction(async () => {
		await editBooking(id, { source: "partner", partnerId, version });
		pauseTaps();
	});
	return (
		<ListRow
			title={name}
			subtitle={joinFacts(partner, formatDate(serviceDate), formatPeople(partySize))}
			onPress={() => openBookingById(id)}
			actions={
				<Button
					writes
					label={t("credit.action")}
					aria-label={t("credit.actionFor", { name, partner })}
					isBusy={credit.isRunning}
					onPress={() => credit.run()}
				/>
			}
		/>
	);
}

export default function UncreditedRequests({ period: { from, to }, partnerId }) {
	const { t } = useTranslation();
	const { data, isError } = useLiveQuery(uncreditedQuery({ from, to, partnerId }), {
		refetchInterval: POLL_MS.slow,
	});
	if (!data) return isError && <Banner message={t("credit.notChecked")} />;
	if (data.length === 0) return null;
	return (
		<Banner title={t("credit.missing", { count: data.length })} message={t("credit.missingHint")}>
			{data.slice(0, SHOWN).map((booking) => (
				<Request key={booking.id} booking={booking} />
			))}
		</Banner>
	);
}
