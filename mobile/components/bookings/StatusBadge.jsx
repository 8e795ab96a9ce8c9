import { STATUS_ICONS } from "../../constants/icons";
import { useTheme } from "../../hooks/useTheme";
import { t } from "../../src/config/i18n";
import { Badge } from "../ui";

/** A booking's or report row's status, unless a correction makes it count as something else. */
export default function StatusBadge({ status, outcome }) {
	const theme = useTheme();
	if (outcome === "replaced") return <Badge label={t("booking.replaced")} icon="repeat" />;
	const shown = outcome === "noshow" ? outcome : status;
	return <Badge label={t(`status.${shown}`)} icon={STATUS_ICONS[shown]} color={theme.status[shown]} />;
}
