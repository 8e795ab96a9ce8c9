// Adds to a partner's `list` of terms, or corrects `terms`.
import { moneyText, monthOf, reachesInto, termsOn, typedTermsSchema } from "@reservation-book/rules";
import { useQuery } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { removeTerms, saveTerms } from "../../services/partners";
import { statementsQuery } from "../../services/statements";
import { describeRates } from "../../utils/describeTerms";
import { formatDate } from "../../utils/format";
import { latestOf } from "../../utils/formEdits";
import { Banner, Bound, DateField, FormDialog, MoneyField, RemoveButton, Text, TextField } from "../ui";

function asTyped(terms, currency) {
	const { perBooking, perCover, percent } = terms ?? {};
	const isEnding = terms && !perBooking && !perCover && !percent;
	return {
		perBooking: moneyText(isEnding ? 0 : perBooking || null, currency),
		perCover: moneyText(perCover || null, currency),
		percent: String(percent || ""),
	};
}

export default function TermsDialog({ partnerId, terms: opened, list, onClose }) {
	const { t } = useTranslation();
	const terms = opened && latestOf(opened, list);
	const { currency } = useVenue().venue;
	const { today } = useMoment();
	const statements = useQuery(statementsQuery(partnerId)).data?.items ?? [];
	// First terms are mostly set for the month that is about to be closed.
	const usualStart = list.length > 0 ? today : monthOf(today, -1).from;
	const saving = useSavingForm({
		schema: typedTermsSchema(currency),
		defaultValues: { from: terms?.from ?? usualStart, ...asTyped(terms ?? termsOn(today, list), currency) },
		follows: true,
		save: (values) => saveTerms(partnerId, terms?.id, values).then(onClose),
	});
	const { control } = saving;
	const start = useWatch({ control, name: "from" });
	const others = list.filter(({ id }) => id !== terms?.id);

	function reachOf(...dates) {
		const numbers = statements
			.filter((period) => dates.some((date) => date && reachesInto(period, date, others)))
			.map(({ number }) => number)
			.sort((a, b) => a - b);
		return numbers.length > 0 && t("terms.reach", { count: numbers.length, numbers: numbers.join(", ") });
	}

	function removal() {
		const earlier = termsOn(terms.from, others);
		const result = earlier
			? t("terms.removeToEarlier", { rates: describeRates(earlier, currency) })
			: t("terms.removeToNothing");
		return reachOf(terms.from) ? `${result}\n\n${reachOf(terms.from)}. ${t("terms.reachHint")}` : result;
	}

	const reach = reachOf(start, terms?.from);
	const remove = terms && (
		<RemoveButton
			label={t("terms.remove")}
			question={t("terms.removeQuestion", { date: formatDate(terms.from) })}
			message={removal()}
			onRemove={() => removeTerms(terms.id).then(onClose)}
		/>
	);
	return (
		<FormDialog
			title={terms ? t("terms.correct") : t("terms.change")}
			saving={saving}
			otherAction={remove}
			onClose={onClose}
		>
			<Bound
				control={control}
				name="from"
				as={DateField}
				label={t("terms.from")}
				hint={t("terms.fromHint")}
			/>
			{!terms && others.some(({ from }) => from === start) && <Banner title={t("terms.replaces")} />}
			{reach && <Banner title={reach} message={t("terms.reachHint")} />}
			<Text variant="small">{t("terms.mix")}</Text>
			<Bound
				control={control}
				name="perBooking"
				as={MoneyField}
				currency={currency}
				label={t("terms.perBooking")}
			/>
			<Bound
				control={control}
				name="perCover"
				as={MoneyField}
				currency={currency}
				label={t("terms.perCover")}
			/>
			<Bound
				control={control}
				name="percent"
				as={TextField}
				kind="number"
				inputMode="decimal"
				label={t("terms.percent")}
				hint={t("terms.percentHint")}
			/>
		</FormDialog>
	);
}
