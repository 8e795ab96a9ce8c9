// What the server made of a file: its refusal or question, and how it was read. `query` sent the file.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../ui";
import FileReading from "./FileReading";

export default function FileCheck({ query: { data, error, refetch }, failureTitle, ...props }) {
	const { t } = useTranslation();
	// The choices stay in view while the file is read again, and after a failure.
	const [reading, setReading] = useState(null);
	const latest = error?.reading ?? data?.reading;
	if (latest && latest !== reading) setReading(latest);
	return (
		<>
			{error && (
				<Banner
					tone={error.reading ? "accent" : "error"}
					title={error.reading ? t("reading.question") : failureTitle}
					message={error.message}
				>
					{!error.fields && error.code !== "too_large" && (
						<Button kind="secondary" label={t("common.retry")} onPress={() => refetch()} />
					)}
				</Banner>
			)}
			{reading && <FileReading reading={reading} asked={error?.fields} {...props} />}
		</>
	);
}
