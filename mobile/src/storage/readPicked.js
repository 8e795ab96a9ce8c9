import { File } from "expo-file-system";

/** The picker hands over a copy, which names guests and so is not kept. */
export async function readPicked({ uri }, isWanted) {
	const copy = new File(uri);
	try {
		return isWanted ? await copy.bytes() : null;
	} finally {
		copy.delete();
	}
}
