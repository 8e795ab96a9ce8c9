import Choices from "./Choices";
import Field from "./Field";

export default function ChoiceField({ error, hint, ...props }) {
	return (
		<Field label={props.label} error={error} hint={hint}>
			<Choices {...props} />
		</Field>
	);
}
