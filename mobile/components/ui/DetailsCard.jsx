// A record's facts, with the button that edits them.
import { useTranslation } from "react-i18next";
import Button from "./Button";
import Card from "./Card";

export default function DetailsCard({ onEdit, children }) {
	const { t } = useTranslation();
	const edit = <Button writes kind="secondary" icon="pencil" label={t("common.edit")} onPress={onEdit} />;
	return (
		<Card title={t("venue.details")} action={edit}>
			{children}
		</Card>
	);
}
