// A form's `phones`, a list of text. Blank ones are dropped by the server.
import { LIMITS } from "@reservation-book/rules";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "./Button";
import Field from "./Field";
import IconButton from "./IconButton";
import Stack from "./Stack";
import TextField from "./TextField";

export default function PhoneListField({ control, hint }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "phones" });
	const { value: phones, onChange } = field;
	return (
		<Field label={t("phones.title")} hint={hint} error={fieldState.error?.message}>
			{phones.map((phone, at) => (
				<Stack key={at} isRow gap={8} style={styles.row}>
					<TextField
						fills
						kind="phone"
						spokenLabel={t("phones.nth", { number: at + 1 })}
						value={phone}
						error={fieldState.error?.[at]?.message}
						onChange={(text) => onChange(phones.map((other, index) => (index === at ? text : other)))}
					/>
					{phones.length > 1 && (
						<IconButton
							icon="trash-outline"
							label={t("phones.remove", { number: at + 1 })}
							onPress={() => onChange(phones.filter((_, index) => index !== at))}
						/>
					)}
				</Stack>
			))}
			{phones.length < LIMITS.phonesPerRecord && (
				<Button kind="quiet" icon="add" label={t("phones.add")} onPress={() => onChange([...phones, ""])} />
			)}
		</Field>
	);
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
