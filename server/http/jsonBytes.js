const MOST_BYTES_PER_UNIT = 3;

const scratch = Buffer.allocUnsafeSlow(1024 * 1024);

/** Node reads a long string three times to send it, twice only to measure it. This reads it once. */
export function jsonBytes(payload) {
	const text = JSON.stringify(payload);
	if (text.length * MOST_BYTES_PER_UNIT > scratch.length) return Buffer.from(text);
	return Buffer.from(scratch.subarray(0, scratch.write(text)));
}
