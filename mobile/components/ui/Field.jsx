// A label above an input, and its error or hint beneath.
import Stack from "./Stack";
import Text from "./Text";

export default function Field({ label, error, hint, fills, children }) {
	return (
		<Stack gap={8} fills={fills}>
			{Boolean(label) && <Text variant="label">{label}</Text>}
			{children}
			{Boolean(error || hint) && (
				<Text variant="small" tone={error ? "error" : "muted"}>
					{error || hint}
				</Text>
			)}
		</Stack>
	);
}
