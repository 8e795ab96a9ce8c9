// The card that drops in when the line rings. Over a form or dialog it is one line until tapped.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { RADIUS } from "../../constants/tokens";
import { useIncomingCall } from "../../hooks/useIncomingCall";
import { useMoment } from "../../hooks/useMoment";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { askForOverlay, useOverlayStore } from "../../src/stores/useOverlayStore";
import { callerName, joinFacts } from "../../utils/format";
import { marksOf, sayMarks } from "../../utils/guestMarks";
import { detailsIn, MarkIcons } from "../guests";
import { Icon, IconButton, Stack, Text } from "../ui";
import CallerDetails from "./CallerDetails";
import LinePrompt from "./LinePrompt";

const TONES = { ringing: "success", ended: "secondary", missed: "error" };
const ROOM_FOR_MARKS = 70;

export default function IncomingCall() {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const { venue, tagsOf } = useVenue();
	const { today } = useMoment();
	const { call, dismiss, take } = useIncomingCall();
	const isAskedFor = useOverlayStore((overlays) => overlays.isCallAskedFor);
	const isOverWork = useOverlayStore(({ dialogIds, isFormShown }) => isFormShown || dialogIds.length > 0);
	const [openedId, setOpenedId] = useState(null);
	if (!call && !isAskedFor) return null;

	const { title, number } = call ? callerName(call) : { title: t("call.none") };
	const isFolded = call && isOverWork && openedId !== call.id;
	const marks = call && marksOf(call, { today, tagsOf });
	const after = (action) => () => {
		askForOverlay(false);
		if (call) action();
	};

	return (
		<Modal
			isVisible
			coverScreen={false}
			hasBackdrop={false}
			animationIn="slideInDown"
			useNativeDriver={Platform.OS !== "web"}
			style={styles.place}
			onBackButtonPress={after(dismiss)}
		>
			<Stack role="region" aria-label={t("call.title")} style={[styles.card, isFolded && styles.folded]}>
				<Stack isRow gap={isFolded ? 6 : 12}>
					<Icon name="call" size={22} tone={TONES[call?.state]} />
					<Stack fills gap={0} role="alert">
						<Stack isRow gap={4}>
							<Text variant={isFolded ? "strong" : "heading"} numberOfLines={1} style={styles.name}>
								{title}
							</Text>
							{isFolded && call.guest && (
								<Stack isRow gap={2} accessible role="img" aria-label={sayMarks(marks)}>
									<MarkIcons marks={[...marks.warnings, ...detailsIn(ROOM_FOR_MARKS, marks)]} />
								</Stack>
							)}
						</Stack>
						{call && (
							<Text variant="label" tone="accent" numberOfLines={1}>
								{joinFacts(t(`callState.${call.state}`), number)}
							</Text>
						)}
					</Stack>
					{isFolded && (
						<IconButton
							isBare
							icon="chevron-down"
							label={t("call.unfold")}
							onPress={() => setOpenedId(call.id)}
						/>
					)}
					<IconButton isBare icon="close" label={t("call.dismiss")} onPress={after(dismiss)} />
				</Stack>
				{call && !isFolded && <CallerDetails call={call} marks={marks} onTake={after(take)} />}
				{!call && !venue.lineConfigured && <LinePrompt />}
			</Stack>
		</Modal>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		place: { margin: 0, padding: 6, justifyContent: "flex-start" },
		card: {
			width: "100%",
			maxWidth: 440,
			alignSelf: "center",
			padding: 14,
			borderRadius: RADIUS.lg,
			borderWidth: 1,
			borderColor: theme.toneOf(theme.success).border,
			backgroundColor: theme.card,
			boxShadow: `0 8px 28px ${theme.scrim}`,
		},
		name: { flexShrink: 1 },
		// Leaves the form's back button and its first field uncovered.
		folded: { width: "82%", maxWidth: 320, alignSelf: "flex-end", paddingVertical: 3, paddingRight: 2 },
	});
