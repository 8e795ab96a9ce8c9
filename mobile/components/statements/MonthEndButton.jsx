// The main action of a partner's period: close it, and then share its statement.
import { useTranslation } from "react-i18next";
import { useClosing } from "../../hooks/useClosing";
import { useFileExport } from "../../hooks/useFileExport";
import { statementFile } from "../../services/statements";
import { namePeriod } from "../../utils/format";
import { Button } from "../ui";

function CloseButton({ partnerId, period, saveBills }) {
	const { t } = useTranslation();
	const { run, isRunning } = useClosing(partnerId, period, saveBills);
	const label = t("closing.close", { period: namePeriod(period) });
	return <Button writes isLarge icon="checkmark-circle" label={label} isBusy={isRunning} onPress={run} />;
}

function ShareButton({ statement: { id, number } }) {
	const { t } = useTranslation();
	const { run, isRunning } = useFileExport((options) => statementFile(id, options));
	const label = t("statement.share", { number });
	return (
		<Button writes isLarge icon="share-outline" label={label} isBusy={isRunning} onPress={() => run("pdf")} />
	);
}

export default function MonthEndButton({ statement, ...closing }) {
	return statement ? <ShareButton statement={statement} /> : <CloseButton {...closing} />;
}
