// A number that is null until its switch is turned on, and then starts at `usual`.
import { useController } from "react-hook-form";
import { Stepper, Toggle } from "../ui";

export default function OptionalNumberField({
	control,
	name,
	usual,
	switchLabel,
	hintOn,
	hintOff,
	...stepper
}) {
	const { field, fieldState } = useController({ control, name });
	const isSet = field.value !== null;
	return (
		<>
			<Toggle
				label={switchLabel}
				hint={isSet ? hintOn : hintOff}
				value={isSet}
				onChange={(isOn) => field.onChange(isOn ? usual : null)}
			/>
			{isSet && (
				<Stepper
					{...stepper}
					value={field.value}
					error={fieldState.error?.message}
					onChange={field.onChange}
				/>
			)}
		</>
	);
}
