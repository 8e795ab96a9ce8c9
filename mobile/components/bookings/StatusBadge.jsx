import { useTranslation } from "react-i18next";
import { STATUS_ICONS } from "../../constants/icons";
import { useTheme } from "../../hooks/useTheme";
import { Badge } from "../ui";

export default function StatusBadge({ status }) {
	const { t } = useTranslation();
	return (
		<Badge label={t(`status.${status}`)} icon={STATUS_ICONS[status]} color={useTheme().status[status]} />
	);
}
