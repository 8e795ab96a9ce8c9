// Brings guests or upcoming bookings in from an old system's file.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePickedFile } from "../../../hooks/usePickedFile";
import { FileImport } from "../../imports";
import { Banner, Button, Card, Page, Screen, Text } from "../../ui";

const KINDS = { guests: "people-outline", reservations: "calendar-outline" };

export default function Import() {
	const { t } = useTranslation();
	const [kind, setKind] = useState(null);
	const { file, pick, forget } = usePickedFile();
	if (file) return <FileImport key={file.serial} {...{ kind, file }} onPick={pick} onClose={forget} />;

	function handlePick(name) {
		setKind(name);
		pick();
	}

	return (
		<Screen title={t("imports.title")}>
			<Page width={672}>
				<Banner tone="info" message={t("imports.hint")} />
				{Object.entries(KINDS).map(([name, icon], at) => (
					<Card key={name} title={t(`imports.${name}.name`)}>
						<Text tone="secondary">{t(`imports.${name}.hint`)}</Text>
						<Button
							writes
							kind={at === 0 ? "primary" : "secondary"}
							icon={icon}
							label={t(`imports.${name}.choose`)}
							onPress={() => handlePick(name)}
						/>
					</Card>
				))}
			</Page>
		</Screen>
	);
}
