// The files made for this partner and period, and how the book has moved on since each.
import { formatMoney, OUTCOME_WORDS } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStaffNames } from "../../hooks/useStaffNames";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { openBookingById } from "../../src/stores/useOpenBookingStore";
import { formatDate, formatDay, formatMoment, formatPeople, joinFacts } from "../../utils/format";
import { Badge, Button, Card, ListRow, Stack, Text } from "../ui";

const KINDS = ["added", "changed", "removed"];

function Difference({ kind, sent, current, moved }) {
	const { t } = useTranslation();
	const describe = (row) =>
		joinFacts(
			`${formatDay(row.date)}, ${row.time}`,
			formatPeople(row.partySize),
			t("report.covers", { count: row.covers }),
			["replaced", "noshow"].includes(row.outcome) ? OUTCOME_WORDS[row.outcome] : t(`status.${row.status}`),
			row.partnerRef,
			row.billAmount !== null && t("fileMade.bill", { amount: formatMoney(row.billAmount, row.currency) }),
			row.amount !== null && t("fileMade.earns", { amount: formatMoney(row.amount, row.currency) }),
		);
	const whereTo = ({ date, partner, source, partnerRef }) =>
		joinFacts(
			partner ?? t("fileMade.noPartner", { source: t(`source.${source}`) }),
			date !== sent.date && formatDate(date),
			partnerRef,
		);
	return (
		<ListRow
			title={joinFacts(t(`report.${kind}`), (current ?? moved)?.guestName, (current ?? sent).partnerRef)}
			onPress={() => openBookingById((current ?? sent).id)}
		>
			{sent && <Text variant="small">{t("report.was", { row: describe(sent) })}</Text>}
			{current && <Text variant="small">{t("report.is", { row: describe(current) })}</Text>}
			{moved && <Text variant="small">{t("report.is", { row: whereTo(moved) })}</Text>}
		</ListRow>
	);
}

function FileMade({ file, rows, isLatest }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue } = useVenue();
	const staffName = useStaffNames();
	const [isOpen, setIsOpen] = useState(isLatest);
	const kinds = KINDS.filter((kind) => file[kind].length > 0);
	const withId = (list, id) => list.find((row) => row.id === id);
	return (
		<Stack gap={8}>
			<Text variant="strong">
				{joinFacts(file.format.toUpperCase(), formatMoment(file.at, venue), staffName(file.staffId))}
			</Text>
			<Stack wraps gap={6}>
				<Badge label={t("common.bookings", { count: file.rowCount })} />
				{kinds.length === 0 && <Badge icon="checkmark" color={theme.success} label={t("report.unchanged")} />}
				{kinds.map((kind) => (
					<Badge key={kind} color={theme.accent} label={`${t(`report.${kind}`)}: ${file[kind].length}`} />
				))}
			</Stack>
			{kinds.length > 0 && !isOpen && (
				<Button kind="secondary" label={t("report.showDifferences")} onPress={() => setIsOpen(true)} />
			)}
			{isOpen &&
				kinds.flatMap((kind) =>
					file[kind].map((id) => (
						<Difference
							key={id}
							kind={kind}
							sent={withId(file.sentAs, id)}
							current={withId(rows, id)}
							moved={withId(file.movedTo, id)}
						/>
					)),
				)}
		</Stack>
	);
}

export default function FilesMade({ files, rows }) {
	const { t } = useTranslation();
	return (
		<Card title={t("report.files")} gap={16}>
			{files.length === 0 && <Text tone="secondary">{t("report.noFiles")}</Text>}
			{files.map((file, at) => (
				<FileMade key={files.length - at} file={file} rows={rows} isLatest={at === 0} />
			))}
		</Card>
	);
}
