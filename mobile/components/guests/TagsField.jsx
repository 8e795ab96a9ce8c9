import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { Chip, Field, Stack } from "../ui";

export default function TagsField({ value, onChange, error }) {
	const { t } = useTranslation();
	const { tags } = useVenue();
	const toggle = (id) =>
		onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
	return (
		<Field label={t("settings.tags.title")} error={error} hint={tags.length === 0 && t("guest.noTags")}>
			<Stack wraps gap={8}>
				{tags.map(({ id, name, color }) => (
					<Chip
						key={id}
						role="checkbox"
						label={name}
						color={color}
						icon={value.includes(id) ? "checkmark" : undefined}
						isChosen={value.includes(id)}
						onPress={() => toggle(id)}
					/>
				))}
			</Stack>
		</Field>
	);
}
