import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const UTIS = {
	"text/csv": "public.comma-separated-values-text",
	"application/pdf": "com.adobe.pdf",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet":
		"org.openxmlformats.spreadsheetml.sheet",
};

const exportsFolder = () => new Directory(Paths.cache, "exports");

export function forgetSavedFiles() {
	const folder = exportsFolder();
	if (folder.exists) folder.delete();
}

/** Opens the share sheet. The file stays until the next one, as the chosen app may read it later. */
export async function saveFile({ name, type, bytes }) {
	forgetSavedFiles();
	exportsFolder().create();
	const file = new File(exportsFolder(), name);
	file.create();
	file.write(bytes);
	await shareAsync(file.uri, { mimeType: type, UTI: UTIS[type], dialogTitle: name });
}
