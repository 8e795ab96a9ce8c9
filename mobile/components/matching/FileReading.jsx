// How a file was understood, with the means to say otherwise. `fields` are { value, label }.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { joinFacts } from "../../utils/format";
import { Button, Card, ChoiceField, SelectField, Text } from "../ui";

export default function FileReading({ reading, fields, choices, asked = {}, onChange }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const { columns, sheet, sheets, rowCount } = reading;
	const dateOrder = choices.dateOrder ?? reading.dateOrder;
	const orders = [
		{ value: "dmy", label: t("reading.dayFirst") },
		{ value: "mdy", label: t("reading.monthFirst") },
	];
	const titleOf = (at) => columns[at].title || t("reading.column", { number: at + 1 });
	const columnOf = (wanted) => columns.findIndex(({ field }) => field === wanted);
	const options = [
		...columns.map(({ examples }, at) => ({ value: at, label: joinFacts(titleOf(at), examples[0]) })),
		{ value: -1, label: t("reading.notUsed") },
	];
	const used = fields.filter(({ value }) => columnOf(value) >= 0);

	// A column holds one field, so an earlier choice of it gives way.
	function chooseColumn(field, at) {
		const others = Object.entries(choices.columns ?? {}).filter(([, column]) => column !== at);
		setIsOpen(true);
		onChange({ ...choices, columns: { ...Object.fromEntries(others), [field]: at < 0 ? null : at } });
	}

	const showsColumns = isOpen || Boolean(asked.columns);
	return (
		<Card
			title={t("reading.title")}
			action={
				!asked.columns && (
					<Button
						kind="quiet"
						label={isOpen ? t("reading.done") : t("reading.change")}
						onPress={() => setIsOpen(!isOpen)}
					/>
				)
			}
		>
			<Text variant="small">
				{joinFacts(
					t("reading.rows", { count: rowCount }),
					...used.map(({ value, label }) => t("reading.from", { label, title: titleOf(columnOf(value)) })),
				)}
			</Text>
			{sheets.length > 1 && (
				<ChoiceField
					label={t("reading.sheet")}
					options={sheets.map((name) => ({ value: name, label: name }))}
					value={sheet}
					onChange={(name) => onChange({ sheet: name })}
				/>
			)}
			{Boolean(asked.dateOrder || choices.dateOrder || (isOpen && dateOrder)) && (
				<ChoiceField
					label={t("reading.dateOrder")}
					options={orders}
					value={dateOrder}
					onChange={(order) => onChange({ ...choices, dateOrder: order })}
				/>
			)}
			{showsColumns &&
				fields.map(({ value, label }) => (
					<SelectField
						key={value}
						label={label}
						options={options}
						value={columnOf(value)}
						onChange={(at) => chooseColumn(value, at)}
					/>
				))}
		</Card>
	);
}
