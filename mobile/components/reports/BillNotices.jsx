// Bills that are missing, and typed ones that the server does not have.
import { useTranslation } from "react-i18next";
import { formatDay, joinFacts } from "../../utils/format";
import { Banner, Button, Stack, Text } from "../ui";

export function MissingBills({ rows, onFill }) {
	const { t } = useTranslation();
	const missing = rows.filter(({ billMissing }) => billMissing);
	if (missing.length === 0) return null;
	return (
		<Banner title={t("bill.missing", { count: missing.length })} message={t("bill.missingHint")}>
			<Button kind="secondary" icon="pencil" label={t("bill.fill")} onPress={() => onFill(missing)} />
		</Banner>
	);
}

export function UnsavedBills({ bills }) {
	const { t } = useTranslation();
	return (
		<Banner tone="error" title={t("bill.unsaved", { count: bills.failed.length })}>
			<Text variant="small" tone="text" numberOfLines={2}>
				{bills.failed.map(({ row, text }) => joinFacts(row.guestName, formatDay(row.date), text)).join("; ")}
			</Text>
			<Stack isRow gap={8}>
				<Button kind="secondary" label={t("discard.confirm")} onPress={bills.discardFailed} />
				<Button fills writes kind="secondary" label={t("common.retry")} onPress={bills.saveAll} />
			</Stack>
		</Banner>
	);
}
