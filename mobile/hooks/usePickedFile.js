import { LIMITS } from "@reservation-book/rules";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { t } from "../src/config/i18n";
import { readPicked } from "../src/storage/readPicked";
import { showToast, withSystemSheet } from "../src/stores/useOverlayStore";

let picks = 0;

// Phones label a CSV in many ways, so any file can be picked, and the server says if it is no table.
async function pickFile() {
	const { assets } = await withSystemSheet(() => getDocumentAsync({ base64: false }));
	if (!assets?.length) return null;
	const [picked] = assets;
	const bytes = await readPicked(picked, !(picked.size > LIMITS.fileBytes));
	if (!bytes) throw new Error(t("reading.tooLarge", { most: LIMITS.fileBytes / 2 ** 20 }));
	return { serial: ++picks, name: picked.name, bytes };
}

/** A file from the system's picker, as { serial, name, bytes }. Cancelling keeps the one before. */
export function usePickedFile() {
	const [file, setFile] = useState(null);
	const pick = () =>
		pickFile().then(
			(picked) => picked && setFile(picked),
			(error) => showToast("error", t("reading.notOpened"), error.message),
		);
	return { file, pick, forget: () => setFile(null) };
}
