import { LIMITS } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import Stack from "./Stack";
import TextField from "./TextField";

export default function SearchField({ label, value, onChange, autoFocus }) {
	const { t } = useTranslation();
	return (
		<Stack isRow gap={8}>
			<TextField
				fills
				kind="verbatim"
				inputMode="search"
				spokenLabel={label}
				placeholder={label}
				maxLength={LIMITS.nameLength}
				{...{ value, onChange, autoFocus }}
			/>
			{value !== "" && (
				<IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChange("")} />
			)}
		</Stack>
	);
}
