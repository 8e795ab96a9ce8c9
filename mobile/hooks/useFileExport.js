import { t } from "../src/config/i18n";
import { saveFile } from "../src/storage/saveFile";
import { withSystemSheet } from "../src/stores/useOverlayStore";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { useAction } from "./useAction";

/** `run(format)` fetches a file with `fetchFile({ format, separator })` and hands it to the user. */
export function useFileExport(fetchFile) {
	const separator = usePreferencesStore((preferences) => preferences.separator);
	return useAction(async (format) => {
		const file = await fetchFile({ format, separator });
		await withSystemSheet(() => saveFile(file));
	}, t("export.failed"));
}
