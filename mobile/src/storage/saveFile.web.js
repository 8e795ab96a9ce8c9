const RELEASE_AFTER_MS = 60_000;

/** A download belongs to the user, so there is nothing of the app's to remove. */
export function forgetSavedFiles() {}

export async function saveFile({ name, type, bytes }) {
	const href = URL.createObjectURL(new Blob([bytes], { type }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS);
}
