// A form's Save button, with what went wrong beside it in case the field has scrolled away.
import { useTranslation } from "react-i18next";
import Banner from "./Banner";
import Button from "./Button";
import Stack from "./Stack";

export default function SaveBar({ saving, label, children }) {
	const { t } = useTranslation();
	return (
		<Stack gap={8}>
			{Boolean(saving.problem) && <Banner tone="error" message={saving.problem} />}
			<Stack wraps gap={8}>
				{children}
				<Button
					fills
					isLarge
					writes
					label={label ?? t("common.save")}
					isBusy={saving.isSaving}
					onPress={saving.submit}
				/>
			</Stack>
		</Stack>
	);
}
