// Checks a partner's own file against the period's bookings.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePickedFile } from "../../hooks/usePickedFile";
import { matchQuery } from "../../services/uploads";
import { formatPeriod, joinFacts } from "../../utils/format";
import FileCheck from "../files/FileCheck";
import { Button, Card, Dialog, Skeleton, Text } from "../ui";
import MatchLists from "./MatchLists";

function MatchDialog({ partnerId, period, file, onPick, onClose }) {
	const { t } = useTranslation();
	const [choices, setChoices] = useState({});
	const query = useQuery({
		...matchQuery(partnerId, period, file, choices),
		placeholderData: keepPreviousData,
		refetchOnWindowFocus: false,
	});
	const { data, error, isPlaceholderData, isPending } = query;

	const fields = [
		{ value: "reference", label: t("match.reference") },
		{ value: "date", label: t("match.date") },
		{ value: "name", label: t("match.name") },
		{ value: "otherName", label: t("match.otherName") },
		{ value: "people", label: t("match.people") },
		{ value: "status", label: t("match.status") },
	];
	const isWaiting = isPending || isPlaceholderData;
	return (
		<Dialog
			isTall
			width={640}
			title={t("match.title")}
			subtitle={joinFacts(file.name, formatPeriod(period))}
			footer={<Button kind="secondary" label={t("reading.another")} onPress={onPick} />}
			onClose={onClose}
		>
			<FileCheck {...{ query, fields, choices }} failureTitle={t("match.failed")} onChange={setChoices} />
			{isWaiting && <Skeleton />}
			{!isWaiting && !error && <MatchLists result={data} />}
		</Dialog>
	);
}

export default function CheckTheirList({ partnerId, period }) {
	const { t } = useTranslation();
	const { file, pick, forget } = usePickedFile();
	return (
		<Card title={t("match.title")}>
			<Text variant="small">{t("match.hint")}</Text>
			<Button writes kind="secondary" icon="swap-horizontal" label={t("match.check")} onPress={pick} />
			{file && (
				<MatchDialog key={file.serial} {...{ partnerId, period, file }} onPick={pick} onClose={forget} />
			)}
		</Card>
	);
}
