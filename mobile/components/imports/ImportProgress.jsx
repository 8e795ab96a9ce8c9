import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { importProgressQuery } from "../../services/uploads";
import { Card, Text } from "../ui";

export default function ImportProgress({ title }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const { done, total } = useQuery(importProgressQuery).data ?? {};
	const percent = total ? Math.round((100 * done) / total) : 0;
	return (
		<Card title={title}>
			<View
				accessible
				role="progressbar"
				aria-label={title}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percent}
				style={styles.track}
			>
				<View style={[styles.bar, { width: `${percent}%` }]} />
			</View>
			<Text variant="small">{total ? t("imports.progress", { done, total }) : t("imports.reading")}</Text>
		</Card>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: theme.raised },
		bar: { height: 6, backgroundColor: theme.amber },
	});
