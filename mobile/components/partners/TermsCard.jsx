// A partner's terms, newest first. A row opens to be corrected or removed.
import { addDays, termsOn } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../constants/tokens";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMoment } from "../../hooks/useMoment";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { termsQuery } from "../../services/partners";
import { describeRates } from "../../utils/describeTerms";
import { formatDate, formatPeriod } from "../../utils/format";
import { Badge, Button, Card, ListRow, NotLoaded, Stack, Text } from "../ui";
import TermsDialog from "./TermsDialog";

export default function TermsCard({ partnerId }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue } = useVenue();
	const { today } = useMoment();
	const query = useLiveQuery(termsQuery(partnerId), { refetchInterval: POLL_MS.slow });
	const [opened, setOpened] = useState(null);
	const list = query.data;

	const datesOf = ({ from }, next) =>
		next ? formatPeriod({ from, to: addDays(next.from, -1) }) : t("terms.since", { date: formatDate(from) });
	const add = list && (
		<Button
			writes
			kind="secondary"
			icon="add"
			label={list.length > 0 ? t("terms.change") : t("terms.set")}
			onPress={() => setOpened({})}
		/>
	);
	const rows = list?.map((terms, at) => (
		<ListRow key={terms.id} title={describeRates(terms, venue.currency)} onPress={() => setOpened({ terms })}>
			<Stack wraps gap={8}>
				<Text variant="small">{datesOf(terms, list[at + 1])}</Text>
				{terms === termsOn(today, list) && <Badge color={theme.success} label={t("terms.current")} />}
			</Stack>
		</ListRow>
	));
	return (
		<Card title={t("terms.title")} action={add}>
			{!list && <NotLoaded query={query} />}
			{list?.length === 0 && <Text tone="secondary">{t("terms.none")}</Text>}
			{rows?.reverse()}
			{opened && (
				<TermsDialog partnerId={partnerId} terms={opened.terms} list={list} onClose={() => setOpened(null)} />
			)}
		</Card>
	);
}
