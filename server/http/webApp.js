import fs from "node:fs";
import { fileURLToPath } from "node:url";
import serveFiles from "@fastify/static";
import { registerPageHeaders } from "./pageHeaders.js";
import { notFound, Refusal } from "../base/refusals.js";

const BUILD = fileURLToPath(new URL("../../mobile/dist/", import.meta.url));
const HASHED_FILE = /^(_expo|assets)\//;

export async function webApp(scope) {
	await registerPageHeaders(scope);
	await scope.register(serveFiles, { root: BUILD, serve: false, preCompressed: true, suppressWarning: true });

	function sendApp(request, reply) {
		const file = request.params["*"] ?? "";
		if (HASHED_FILE.test(file)) return reply.sendFile(file, { immutable: true, maxAge: "365d" });
		if (file === "favicon.ico") return reply.sendFile(file);
		if (file.includes(".")) throw notFound("file");
		if (!fs.existsSync(`${BUILD}index.html`)) {
			throw new Refusal(404, "not_found", "The web app is not built. Run `npm run build`.");
		}
		// Every other path is a screen, which the app finds by itself.
		return reply.sendFile("index.html");
	}

	const page = { schema: { hide: true }, exposeHeadRoute: true, compress: false };
	scope.get("/", page, (request, reply) => reply.redirect("/app"));
	scope.get("/app", page, sendApp);
	scope.get("/app/*", page, sendApp);
}
