// How a file was understood, with the means to say otherwise. `fields` are { value, label, many? }.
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
	const options = [{ value: null, label: t("reading.notUsed") }, ...fields];
	const titleOf = (at) => columns[at].title || t("reading.column", { number: at + 1 });
	const titlesOf = (places) => places.map((at) => t("reading.quoted", { title: titleOf(at) })).join(", ");
	const places = [...columns.keys()];
	const columnsOf = (field) => choices.columns?.[field] ?? places.filter((at) => columns[at].field === field);
	const fieldAt = (at) => fields.find(({ value }) => columnsOf(value).includes(at))?.value ?? null;
	const used = fields.filter(({ value }) => columnsOf(value).length > 0);
	const leftOut = places.filter((at) => !fieldAt(at) && columns[at].examples.length > 0);

	function chooseField(at, field) {
		const chosen = fields.map(({ value, many }) => {
			const others = columnsOf(value).filter((place) => place !== at);
			return [value, value === field ? [...(many ? others : []), at] : others];
		});
		setIsOpen(true);
		onChange({ ...choices, columns: Object.fromEntries(chosen) });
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
					...used.map(({ value, label }) => t("reading.from", { label, titles: titlesOf(columnsOf(value)) })),
				)}
			</Text>
			{leftOut.length > 0 && !showsColumns && (
				<Text variant="small">{t("reading.leftOut", { titles: titlesOf(leftOut) })}</Text>
			)}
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
				places.map((at) => (
					<SelectField
						key={at}
						label={titleOf(at)}
						hint={joinFacts(...columns[at].examples)}
						options={options}
						value={fieldAt(at)}
						onChange={(field) => chooseField(at, field)}
					/>
				))}
		</Card>
	);
}
