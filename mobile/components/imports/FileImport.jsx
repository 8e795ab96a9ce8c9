// One picked file, from its preview to the result.
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { importFile, importPreviewQuery } from "../../services/uploads";
import { refreshAll } from "../../src/config/queryClient";
import FileCheck from "../files/FileCheck";
import { Banner, Button, Page, Screen } from "../ui";
import { fieldsOf } from "./importKinds";
import ImportProgress from "./ImportProgress";
import ImportResult from "./ImportResult";

export default function FileImport({ kind, file, onPick, onClose }) {
	const { t } = useTranslation();
	const [choices, setChoices] = useState({});
	const query = useQuery({ ...importPreviewQuery(kind, file, choices), placeholderData: keepPreviousData });
	const run = useMutation({ mutationFn: () => importFile(kind, file, choices), onSettled: refreshAll });
	const preview = query.isSuccess && !query.isPlaceholderData ? query.data : null;
	const count = preview ? preview.added + preview.updated : 0;
	const isStarted = run.isPending || run.isSuccess;

	const footer = !run.isPending && (
		<>
			{run.isError && (
				<Banner
					tone="error"
					title={t("imports.stopped")}
					message={`${run.error.message} ${t("imports.stoppedHint")}`}
				/>
			)}
			{!isStarted && preview && (
				<Button
					writes
					label={count > 0 ? t(`imports.${kind}.run`, { count }) : t("imports.nothingNew")}
					disabled={count === 0}
					onPress={() => run.mutate()}
				/>
			)}
			<Button kind="quiet" label={t("reading.another")} onPress={onPick} />
		</>
	);
	return (
		<Screen
			title={t(`imports.${kind}.title`)}
			subtitle={file.name}
			footer={footer || null}
			onBack={run.isPending ? undefined : onClose}
		>
			<Page key={isStarted} width={672}>
				{!isStarted && (
					<FileCheck
						{...{ query, choices }}
						fields={fieldsOf(kind)}
						failureTitle={t("imports.notRead")}
						onChange={setChoices}
					/>
				)}
				{!isStarted && query.isFetching && <ImportProgress title={t("imports.checking")} />}
				{!isStarted && preview && <ImportResult isPreview kind={kind} result={preview} />}
				{run.isPending && <ImportProgress title={t("imports.running")} />}
				{run.isSuccess && (
					<>
						<Banner
							tone={run.data.rejected.length > 0 ? "accent" : "success"}
							title={run.data.rejected.length > 0 ? t("imports.donePartly") : t("imports.done")}
						/>
						<ImportResult kind={kind} result={run.data} />
					</>
				)}
			</Page>
		</Screen>
	);
}
