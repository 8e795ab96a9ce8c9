import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { setPreferences } from "../../src/stores/usePreferencesStore";
import { joinFacts } from "../../utils/format";
import { Avatar, Card, Stack, Text, Toggle } from "../ui";
import SignOutButton from "./SignOutButton";

export default function AccountCard() {
	const { t } = useTranslation();
	const { staff } = useVenue();
	const { isDark } = useTheme();
	return (
		<Card>
			<Stack isRow>
				<Avatar name={staff.name} />
				<Stack fills gap={2}>
					<Text variant="strong">{staff.name}</Text>
					<Text variant="small">{joinFacts(t(`role.${staff.role}`), staff.email)}</Text>
				</Stack>
			</Stack>
			<Toggle
				label={t("account.darkTheme")}
				value={isDark}
				onChange={(isOn) => setPreferences({ theme: isOn ? "dark" : "light" })}
			/>
			<SignOutButton />
		</Card>
	);
}
