import { birthdayAsDate, formatPhone } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { useDebounced } from "../../hooks/useDebounced";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePagedList } from "../../hooks/usePagedList";
import { useVenue } from "../../hooks/useVenue";
import { guestCountQuery, guestsQuery } from "../../services/guests";
import { cardName, formatDate, formatDay, formatPeople, formatVisits, joinFacts } from "../../utils/format";
import { AddGuestButton, CampaignDialog, GuestBadges, GuestFilters } from "../guests";
import { Avatar, Button, EmptyState, List, ListRow, Screen, SearchField, Stack, Text } from "../ui";

export default function Guests({ navigation }) {
	const { t } = useTranslation();
	const { isManager, tags } = useVenue();
	const [typed, setTyped] = useState("");
	const [chips, setChips] = useState({ sort: "name" });
	const [isExporting, setIsExporting] = useState(false);
	const filters = {
		q: useDebounced(typed.trim()),
		listStatus: chips.listStatus,
		notSeenDays: chips.notSeenDays,
		birthdayMonth: chips.birthdayMonth,
		tagId: tags.find(({ id }) => id === chips.tagId)?.id,
	};
	const query = guestsQuery({ ...filters, sort: chips.sort });
	const guests = usePagedList(query);
	const { data: counts } = useLiveQuery(guestCountQuery(filters), { refetchInterval: POLL_MS.slow });

	const header = (
		<Stack gap={8}>
			<SearchField label={t("guests.search")} value={typed} onChange={setTyped} />
			<GuestFilters value={chips} onChange={setChips} />
		</Stack>
	);
	const empty = Object.values(filters).some(Boolean) ? (
		<EmptyState
			icon="search-outline"
			title={t("guests.noMatch")}
			hint={filters.q ? t("guests.noMatchHint") : t("guestList.noMatchHint")}
		/>
	) : (
		<EmptyState icon="people-outline" title={t("guests.empty")} hint={t("guests.emptyHint")}>
			{isManager && (
				<Button
					kind="secondary"
					label={t("imports.guests.title")}
					onPress={() => navigation.navigate("Import")}
				/>
			)}
		</EmptyState>
	);
	const datesOf = ({ lastVisitOn, birthday }) =>
		joinFacts(
			lastVisitOn && t("guestList.lastVisitOn", { date: formatDate(lastVisitOn) }),
			filters.birthdayMonth &&
				birthday &&
				t("guestList.birthday", { day: formatDay(birthdayAsDate(birthday), "d LLL") }),
		);
	const renderRow = (guest) => (
		<ListRow
			leading={<Avatar name={guest.name} />}
			title={cardName(guest)}
			subtitle={joinFacts(guest.name && guest.phone && formatPhone(guest.phone), formatVisits(guest))}
			onPress={() => navigation.navigate("GuestCard", { id: guest.id })}
		>
			{Boolean(datesOf(guest)) && <Text variant="small">{datesOf(guest)}</Text>}
			<GuestBadges guest={guest} />
		</ListRow>
	);
	const exportButton = isManager && (
		<Button
			writes
			kind="secondary"
			icon="share-outline"
			label={t("guests.export")}
			disabled={!counts}
			onPress={() => setIsExporting(true)}
		/>
	);

	return (
		<Screen
			isTab
			title={t("screens.Guests")}
			subtitle={counts ? formatPeople(counts.guests) : " "}
			actions={
				<>
					{exportButton}
					<AddGuestButton />
				</>
			}
			dataKey={query.queryKey}
		>
			<List query={guests} header={header} empty={empty} renderRow={renderRow} />
			{isExporting && counts && (
				<CampaignDialog filters={filters} counts={counts} onClose={() => setIsExporting(false)} />
			)}
		</Screen>
	);
}
