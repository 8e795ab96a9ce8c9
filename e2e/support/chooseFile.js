/** Taps `trigger`, and answers the browser's picker with a file of this text. */
export async function chooseFile(page, trigger, text) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), trigger.click()]);
	await chooser.setFiles({ name: "their-list.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}
