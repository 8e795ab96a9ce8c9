// Where a partner's period stands: open, closed, sent, paid, or changed since it was closed.
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { Badge } from "../ui";

const LOOKS = {
	open: { icon: "time-outline", tone: "secondary" },
	closed: { icon: "document-text-outline", tone: "info" },
	sent: { icon: "mail", tone: "info" },
	paid: { icon: "checkmark-circle", tone: "success" },
	changed: { icon: "warning", tone: "accent" },
};

export default function StateBadge({ state }) {
	const { t } = useTranslation();
	const { icon, tone } = LOOKS[state];
	return <Badge icon={icon} color={useTheme()[tone]} label={t(`statementState.${state}`)} />;
}
