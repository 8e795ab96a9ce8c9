// Builds the server without listening, so that tests can inject requests.
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import formbody from "@fastify/formbody";
import { LIMITS } from "@reservation-book/rules";
import Fastify from "fastify";
import { GATES } from "./auth/gates.js";
import { createMailer } from "./auth/mailer.js";
import { createBackups } from "./backups/automatic.js";
import { notFound } from "./base/refusals.js";
import { bookingPage } from "./booking-page/page.js";
import { assertHealthy } from "./db/connect.js";
import { createFileReader } from "./files/reader.js";
import { acceptUploads } from "./files/uploads.js";
import { sendError } from "./http/errors.js";
import { jsonBytes } from "./http/jsonBytes.js";
import { registerRoute, validatorCompiler } from "./http/router.js";
import { limitSlowSenders } from "./http/slowSenders.js";
import { webApp } from "./http/webApp.js";
import { createReportRunner } from "./reports/runner.js";
import { ROUTES } from "./routes.js";

// Many clients send a JSON content type with no body on DELETE.
function acceptEmptyJson(app) {
	const parse = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, bytes, done) =>
		bytes.length === 0 ? done(null, undefined) : parse(request, bytes.toString(), done),
	);
}

// Few ever ask for the document, so its libraries load only then.
function serveOpenApi(app) {
	const routes = [];
	let document;
	app.addHook(
		"onRoute",
		({ method, url, schema, config }) => void routes.push({ method, url, schema, config }),
	);
	app.get("/openapi.json", { schema: { hide: true } }, async () => {
		const { openApiOf } = await import("./openApi.js");
		return (document ??= await openApiOf(routes));
	});
}

export async function buildApp({
	db,
	settings,
	clock = Date.now,
	mailer = createMailer(settings),
	backups = createBackups({ db, settings, clock }),
	logger = false,
}) {
	const app = Fastify({
		logger,
		bodyLimit: LIMITS.bodyBytes,
		trustProxy: settings.trustProxy,
		// A report's GET is logged as an export, which a HEAD must not be.
		exposeHeadRoutes: false,
		frameworkErrors: sendError,
		// Without both, Fastify loads compilers of its own, which slows the start.
		schemaController: {
			compilersFactory: { buildValidator: () => validatorCompiler, buildSerializer: () => () => jsonBytes },
		},
	});
	const reports = createReportRunner(db, settings.database);
	const files = createFileReader();
	app.addHook("onClose", () => Promise.all([reports.close(), files.close()]));

	limitSlowSenders(app);
	app.decorateRequest("ctx", null);
	app.addHook("onRequest", (request, reply, done) => {
		const now = clock();
		const caller = { account: null, staff: null, venue: null, today: null };
		request.ctx = { db, settings, mailer, reports, files, backups, now, request, ...caller };
		// The app sets its clock by the Date header.
		reply.headers({
			date: new Date(now).toUTCString(),
			"cache-control": "no-store",
			"x-content-type-options": "nosniff",
		});
		done();
	});
	app.setReplySerializer(jsonBytes);
	app.setErrorHandler(sendError);
	app.setNotFoundHandler((request, reply) => sendError(notFound("address"), request, reply));
	acceptEmptyJson(app);

	await app.register(formbody);
	await app.register(cors, {
		methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
		exposedHeaders: ["etag", "date", "content-disposition", "x-file-size"],
	});
	await app.register(compress, { encodings: ["gzip"], globalDecompression: false });

	serveOpenApi(app);
	app.get("/health", { exposeHeadRoute: true }, async () => {
		await assertHealthy(db);
		return { status: "ok" };
	});
	for (const route of ROUTES.filter(({ upload }) => !upload)) registerRoute(app, GATES, route);
	await app.register(async (scope) => {
		acceptUploads(scope);
		for (const route of ROUTES.filter(({ upload }) => upload)) registerRoute(scope, GATES, route);
	});
	await app.register(bookingPage);
	await app.register(webApp);
	return app;
}
