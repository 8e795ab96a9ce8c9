import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { tint } from "../../src/styles/themes";
import { CodeStep, EmailStep } from "../home";
import { Card, Logo, Page, Stack, Text } from "../ui";

export default function SignIn() {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const [{ email, isSent, notice }, setStep] = useState({ email: "", isSent: false });
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<SafeAreaView style={styles.screen}>
				<Page width={432} style={styles.page}>
					<Card gap={16} style={styles.card}>
						<Stack gap={8} style={styles.header}>
							<Logo size={70} />
							<Text variant="title" isCentred style={styles.title}>
								{t("app.name")}
							</Text>
							<Text tone="secondary" isCentred>
								{isSent ? t("signIn.sent", { email }) : t("signIn.intro")}
							</Text>
						</Stack>
						{isSent ? (
							<CodeStep email={email} notice={notice} onBack={() => setStep({ email, isSent: false })} />
						) : (
							<EmailStep
								email={email}
								onSent={(sentTo, said) => setStep({ email: sentTo, isSent: true, notice: said })}
							/>
						)}
					</Card>
				</Page>
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		screen: { flex: 1, backgroundColor: theme.page },
		page: { flexGrow: 1, justifyContent: "center" },
		card: { padding: 28, borderRadius: RADIUS.xl, boxShadow: `0 0 24px ${tint(theme.amber, 0.14)}` },
		header: { alignItems: "center", marginBottom: 10 },
		title: { fontSize: 28 },
	});
