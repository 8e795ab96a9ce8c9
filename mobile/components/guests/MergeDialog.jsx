// Shows the card that a merge would give, and merges.
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { mergeGuests, mergePreviewQuery } from "../../services/guests";
import { refreshAll } from "../../src/config/queryClient";
import { cardName, formatVisits } from "../../utils/format";
import { birthdayText } from "../../utils/guestForm";
import { Banner, Card, Dialog, Fact, NotLoaded, SaveBar, Text } from "../ui";
import CardFacts from "./CardFacts";

function Preview({ merged, other, bookings, notes }) {
	const { t } = useTranslation();
	const dropped = [
		other.name !== merged.name && other.name,
		other.email !== merged.email && other.email,
		other.birthday && !merged.birthday.endsWith(other.birthday.slice(1)) && birthdayText(other.birthday),
		other.listStatus !== merged.listStatus && other.listStatus !== "none" && t(`list.${other.listStatus}`),
	].filter(Boolean);
	return (
		<>
			<Text>
				{t("merge.explained", {
					name: cardName(other),
					bookings: t("merge.bookings", { count: bookings }),
					notes: t("merge.notes", { count: notes }),
				})}
			</Text>
			<Card title={cardName(merged)}>
				<CardFacts guest={merged} />
				<Fact icon="restaurant-outline">{formatVisits(merged)}</Fact>
			</Card>
			{dropped.length > 0 && <Banner title={t("merge.dropped")} message={dropped.join("\n")} />}
		</>
	);
}

export default function MergeDialog({ guestId, otherId, onMerged, onClose }) {
	const { t } = useTranslation();
	const merge = useMutation({
		mutationFn: () => mergeGuests(guestId, otherId),
		onSuccess: onMerged,
		onSettled: refreshAll,
	});
	// After a lost answer the other card may be gone, and the retry needs the button to stay.
	const preview = useLiveQuery(mergePreviewQuery(guestId, otherId), { enabled: merge.isIdle, gcTime: 0 });
	const shown = preview.error && merge.isIdle ? null : preview.data;
	const saving = { problem: merge.error?.message, isSaving: merge.isPending, submit: () => merge.mutate() };
	return (
		<Dialog
			title={t("merge.title")}
			footer={shown && <SaveBar saving={saving} label={t("merge.confirm")} />}
			onClose={() => merge.isPending || onClose()}
		>
			{shown ? <Preview {...shown} /> : <NotLoaded query={preview} />}
		</Dialog>
	);
}
