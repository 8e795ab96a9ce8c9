// A guest's list status and tags.
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { Badge, Stack } from "../ui";

export default function GuestBadges({ guest: { listStatus, tagIds } }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { tagsOf } = useVenue();
	if (listStatus === "none" && tagIds.length === 0) return null;
	const isBlack = listStatus === "black";
	return (
		<Stack wraps gap={6}>
			{listStatus !== "none" && (
				<Badge
					icon={isBlack ? "ban" : "star"}
					label={t(`list.${listStatus}`)}
					color={isBlack ? theme.error : theme.success}
				/>
			)}
			{tagsOf(tagIds).map(({ id, name, color }) => (
				<Badge key={id} label={name} color={color} />
			))}
		</Stack>
	);
}
