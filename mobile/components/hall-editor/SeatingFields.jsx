// What one table and a batch of new tables have in common.
import { LIMITS, TABLE_SHAPES } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizeFor } from "../../utils/planLayout";
import { Bound, ChoiceField, Stack, Stepper, Toggle } from "../ui";

export default function SeatingFields({ form }) {
	const { t } = useTranslation();
	const { control } = form;

	function handleShape(shape) {
		const was = form.getValues("shape");
		if (shape === was) return;
		// Round and square take the same room, so a size that was set stays.
		const size = [shape, was].includes("rect") && sizeFor(shape);
		for (const [field, value] of Object.entries({ shape, ...size }))
			form.setValue(field, value, { shouldDirty: true });
	}

	return (
		<>
			<Stack isRow style={styles.pair}>
				<Bound
					control={control}
					name="minSeats"
					as={Stepper}
					fills
					max={LIMITS.partySize}
					label={t("table.minSeats")}
				/>
				<Bound
					control={control}
					name="maxSeats"
					as={Stepper}
					fills
					max={LIMITS.partySize}
					label={t("table.maxSeats")}
				/>
			</Stack>
			<Bound
				control={control}
				name="shape"
				as={ChoiceField}
				label={t("field.shape")}
				options={TABLE_SHAPES.map((value) => ({ value, label: t(`shape.${value}`) }))}
				onChange={handleShape}
			/>
			<Bound
				control={control}
				name="combinable"
				as={Toggle}
				label={t("table.combinable")}
				hint={t("table.combinableHint")}
			/>
			<Bound
				control={control}
				name="online"
				as={Toggle}
				label={t("field.online")}
				hint={t("online.tableHint")}
			/>
		</>
	);
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
