// Money as it is typed. Start it from `moneyText`, and read it with `typedMoney` or `readMoney`.
import { decimalsOf } from "@reservation-book/rules";
import TextField from "./TextField";

export default function MoneyField({ currency, label, ...props }) {
	return (
		<TextField
			kind="number"
			inputMode={decimalsOf(currency) === 0 ? "numeric" : "decimal"}
			label={label && `${label} (${currency})`}
			{...props}
		/>
	);
}
