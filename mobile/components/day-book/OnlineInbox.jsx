// Online requests of any date that wait for an answer, or that nobody has opened since their guest's last word.
import { isUnanswered } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { declineRequests } from "../../services/reservations";
import { askFirst, pauseTaps, showToast } from "../../src/stores/useOverlayStore";
import { partyName } from "../../utils/format";
import { Button, Dialog, EmptyState, NotLoaded, Stack } from "../ui";
import InboxRow from "./InboxRow";

const asSeen = ({ id, version }) => ({ id, version });

export default function OnlineInbox({ query, onOpen, onClose }) {
	const { t } = useTranslation();
	// Null until staff begin to choose. A request that changes after it was ticked is ticked no longer.
	const [ticked, setTicked] = useState(null);
	const pending = query.data?.filter(isUnanswered) ?? [];
	const isChoosing = ticked !== null && pending.length > 0;
	const isChosen = ({ id, version }) => ticked.some((seen) => seen.id === id && seen.version === version);
	const chosen = isChoosing ? pending.filter(isChosen) : [];
	const isAllChosen = chosen.length === pending.length;

	function handleTick(booking) {
		const others = ticked.filter(({ id }) => id !== booking.id);
		setTicked(isChosen(booking) ? others : [...others, asSeen(booking)]);
	}

	function switchTo(next) {
		pauseTaps();
		setTicked(next);
	}

	const decline = useAction(async (requests) => {
		const count = requests.length;
		const question = { title: t("inbox.ask", { count }), message: t("inbox.askHint") };
		if (!(await askFirst({ ...question, label: t("inbox.decline") }))) return;
		const { declined, skipped } = await declineRequests(requests.map(asSeen));
		const names = skipped.filter(({ status }) => status !== "cancelled").map(partyName);
		showToast(
			names.length > 0 ? "warning" : "success",
			t("inbox.declined", { count: declined.length }),
			names.length > 0 && t("inbox.skipped", { names: names.join(", ") }),
		);
		switchTo(null);
	});

	const footer = isChoosing ? (
		<Stack isRow wraps gap={8}>
			<Button kind="quiet" label={t("inbox.back")} onPress={() => switchTo(null)} />
			<Button
				kind="secondary"
				label={isAllChosen ? t("inbox.chooseNone") : t("inbox.chooseAll")}
				onPress={() => setTicked(isAllChosen ? [] : pending.map(asSeen))}
			/>
			<Button
				writes
				fills
				kind="danger"
				label={t("inbox.declineChosen", { count: chosen.length })}
				disabled={chosen.length === 0}
				isBusy={decline.isRunning}
				onPress={() => decline.run(chosen)}
			/>
		</Stack>
	) : (
		pending.length > 1 && (
			<Button writes kind="secondary" label={t("inbox.declineSeveral")} onPress={() => switchTo([])} />
		)
	);

	return (
		<Dialog title={t("inbox.title")} footer={footer} onClose={onClose}>
			{!query.data && <NotLoaded query={query} />}
			{query.data?.length === 0 && (
				<EmptyState icon="notifications-outline" title={t("inbox.empty")} hint={t("inbox.hint")} />
			)}
			<Stack gap={8}>
				{(isChoosing ? pending : query.data)?.map((booking) => (
					<InboxRow
						key={booking.id}
						booking={booking}
						isChosen={isChoosing ? isChosen(booking) : undefined}
						onPress={isChoosing ? handleTick : onOpen}
					/>
				))}
			</Stack>
		</Dialog>
	);
}
