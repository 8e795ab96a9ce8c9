// Sets, corrects or takes back the date on which a statement was sent or paid. `name` is that field's.
import { dateField } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction } from "../../hooks/useAction";
import { useMoment } from "../../hooks/useMoment";
import { useMoney } from "../../hooks/useMoney";
import { useSavingForm } from "../../hooks/useSavingForm";
import { markStatement } from "../../services/statements";
import { joinFacts, namePeriod } from "../../utils/format";
import { Bound, Button, DateField, FormDialog } from "../ui";

export default function MarkDialog({ statement, name, onClose }) {
	const { t } = useTranslation();
	const { today } = useMoment();
	const money = useMoney();
	async function save(dates) {
		await markStatement(statement, dates);
		onClose();
	}
	const saving = useSavingForm({
		schema: z.object({ [name]: dateField }),
		defaultValues: { [name]: statement[name] ?? today },
		save,
	});
	const undo = useAction(() => save({ [name]: null }));
	return (
		<FormDialog
			title={t("statement.title", { number: statement.number })}
			subtitle={joinFacts(namePeriod(statement), money(statement.total))}
			saving={saving}
			otherAction={
				statement[name] && (
					<Button
						writes
						isLarge
						kind="danger"
						label={t(`statement.${name}.undo`)}
						isBusy={undo.isRunning}
						onPress={undo.run}
					/>
				)
			}
			onClose={onClose}
		>
			<Bound control={saving.control} name={name} as={DateField} label={t(`statement.${name}.label`)} />
		</FormDialog>
	);
}
