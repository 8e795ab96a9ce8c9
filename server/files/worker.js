import { Refusal } from "../base/refusals.js";
import { readTable } from "./table.js";

// An error loses its class between threads, so a refusal travels as a value.
export default async function readInThread({ bytes, layout, options }) {
	try {
		return {
			table: await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), layout, options),
		};
	} catch (error) {
		if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
		throw error;
	}
}
