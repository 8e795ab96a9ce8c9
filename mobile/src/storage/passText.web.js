// expo-clipboard is not used here, because on plain HTTP it reports success whatever the browser answered.

function copyByCommand(text) {
	let isCopied = false;
	const fill = (event) => {
		event.preventDefault();
		event.clipboardData.setData("text/plain", text);
		isCopied = true;
	};
	// Safari copies only while something is selected.
	const holder = Object.assign(document.createElement("span"), { textContent: text });
	document.body.append(holder);
	getSelection().selectAllChildren(holder);
	document.addEventListener("copy", fill);
	try {
		return document.execCommand("copy") && isCopied;
	} finally {
		document.removeEventListener("copy", fill);
		holder.remove();
	}
}

export async function copyText(text) {
	// A page on plain HTTP has no navigator.clipboard.
	if (!navigator.clipboard) return copyByCommand(text);
	await navigator.clipboard.writeText(text);
	return true;
}

export const hasShareSheet = () => Boolean(navigator.share);

export async function shareLink({ title, url }) {
	try {
		await navigator.share({ title, url });
	} catch (error) {
		// Closing the sheet is no failure.
		if (error.name !== "AbortError") throw error;
	}
}
