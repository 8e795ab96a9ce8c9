// Node has one time limit for all requests. It is set for a large file on slow wifi, and the rest are timed here.
const REQUEST_MS = 30_000;
const UPLOAD_MS = 30 * 60_000;

const timers = new WeakMap();

export function limitSlowSenders(app, limitMs = REQUEST_MS) {
	Object.assign(app.server, { headersTimeout: limitMs, requestTimeout: UPLOAD_MS });
	app.addHook("onRequest", ({ raw, headers }, reply, done) => {
		if (headers["content-length"] || headers["transfer-encoding"]) {
			// Fastify answers this as it does Node's own limit: with 408.
			const giveUp = () => app.server.emit("clientError", { code: "ERR_HTTP_REQUEST_TIMEOUT" }, raw.socket);
			const timer = setTimeout(() => raw.complete === false && giveUp(), limitMs).unref();
			timers.set(raw, timer);
			raw.once("close", () => clearTimeout(timer));
		}
		done();
	});
}

/** A `preParsing` hook, so only a sender whom the route has admitted gets the longer time. */
export async function allowSlowUpload({ raw }) {
	clearTimeout(timers.get(raw));
}
