export async function readPicked({ uri, file }, isWanted) {
	URL.revokeObjectURL(uri);
	return isWanted ? new Uint8Array(await file.arrayBuffer()) : null;
}
