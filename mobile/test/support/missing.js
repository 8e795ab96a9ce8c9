// Fails any test during which the app met a text or an icon that it does not have.
const missing = [];
const logError = console.error;

console.error = (message, ...details) => {
	if (/^Missing (text|icon): /.test(message)) missing.push(message);
	else logError(message, ...details);
};

/** What has gone missing since the last call. */
export const takeMissing = () => [...new Set(missing.splice(0))];

afterEach(() => expect(takeMissing()).toEqual([]));
