// A row's bill, saved when the cursor leaves it. `bills` is a `useBills`, and `run` a `useBillRun`.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../utils/format";
import { MoneyField } from "../ui";

export default function BillField({ row, bills, run }) {
	const { t } = useTranslation();
	const { text, error, isSaving } = bills.draftOf(row);

	return (
		<View style={styles.field}>
			<MoneyField
				ref={run.refOf(row)}
				currency={bills.currency}
				label={isSaving ? t("bill.saving") : t("bill.label")}
				spokenLabel={t("bill.of", { name: row.guestName ?? row.time, day: formatDay(row.date) })}
				value={text}
				error={error}
				autoFocus={run.startsAt(row)}
				onFocus={() => run.markBegun()}
				enterKeyHint={run.isLast(row) ? "done" : "next"}
				submitBehavior="submit"
				// A browser knows only this older name.
				blurOnSubmit={false}
				onChange={(typed) => bills.type(row, typed)}
				onBlur={() => bills.save(row.id)}
				onSubmitEditing={() => bills.save(row.id) && run.focusAfter(row)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ field: { width: 120 } });
