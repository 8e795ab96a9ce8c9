// Turns route declarations into Fastify routes. A declaration has:
//   route    "METHOD /path"
//   access   a key of the gates, which runs before the body is read
//   query, body   zod schemas
//   reply    the shape of its JSON reply, if it has one
//   files    the formats of the files that it hands out, if any
//   upload   true if the body is a file's bytes (see server/files/uploads.js)
//   polled   true if the reply depends only on the venue's data, the role and today's date,
//            or "byTheMinute" if on the time too
//   run      (ctx, { id, query, body }) → a record, an Answer, or nothing for 204
import { idField, MINUTE } from "@reservation-book/rules";
import { notFound } from "../base/refusals.js";
import { present } from "../base/shapes.js";
import { refusalOfIssues } from "./errors.js";

// One with headers holds finished bytes. One without holds a record to present.
class Answer {
	constructor(status, body, headers = null) {
		Object.assign(this, { status, body, headers });
	}
}

export const created = (record, isNew = true) => new Answer(isNew ? 201 : 200, record);

export const jsonText = ({ body, length }) =>
	new Answer(200, body, { "content-type": "application/json; charset=utf-8", "content-length": length });

const FILE_TYPES = {
	csv: "text/csv; charset=utf-8",
	pdf: "application/pdf",
	xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** `name` comes from `slugOf` and dates, so it needs no escaping. */
export const download = (name, format, { body, length }) =>
	new Answer(200, body, {
		"content-type": FILE_TYPES[format],
		"content-disposition": `attachment; filename="${name}.${format}"`,
		"content-length": length,
		// Compression on the way drops Content-Length, and a client must still be able to tell a cut-off file.
		"x-file-size": length,
	});

export const validatorCompiler =
	({ schema }) =>
	(input) => {
		const { data, error } = schema.safeParse(input);
		return error ? { error: refusalOfIssues(error.issues) } : { value: data };
	};

function etagOf({ venue, staff, today, now }, polled) {
	const when = polled === "byTheMinute" ? Math.floor(now / MINUTE) : today;
	return `W/"${venue.id}.${staff.role}.${venue.revision}.${when}"`;
}

function idInPath({ id }) {
	if (id === undefined) return id;
	const { data } = idField.safeParse(id);
	if (!data) throw notFound("record");
	return data;
}

/** A route's answers, for the OpenAPI document. */
export function describeAnswers({ reply, files = [] }) {
	const content = Object.fromEntries([
		...(reply ? [["application/json", { schema: reply.schema }]] : []),
		...files.map((format) => [FILE_TYPES[format], { schema: { type: "string", format: "binary" } }]),
	]);
	if (Object.keys(content).length === 0) return { 204: { type: "null", description: "Done" } };
	return { "2xx": { description: "Fields marked x-access are for managers and owners", content } };
}

const SECURITY = { public: [], line: [{ bearer: [] }, { basic: [] }] };

export function registerRoute(app, gates, declaration) {
	const { route, access, summary, query, body, reply: shape, polled, run } = declaration;
	const [method, url] = route.split(" ");
	const admit = gates[access];
	if (!admit) throw new Error(`${route} must say who may call it`);

	app.route({
		method,
		url,
		config: { declaration },
		schema: {
			summary,
			tags: [access],
			security: SECURITY[access] ?? [{ bearer: [] }],
			...(query && { querystring: query }),
			...(body && { body }),
		},
		async onRequest(request, reply) {
			await admit(request.ctx, request.headers.authorization);
			if (!polled) return;
			const etag = etagOf(request.ctx, polled);
			reply.header("etag", etag);
			if (request.headers["if-none-match"] === etag) return reply.code(304).send();
		},
		async handler(request, reply) {
			const input = { id: idInPath(request.params), query: request.query, body: request.body };
			const result = await run(request.ctx, input);
			if (result === undefined) return reply.code(204).send();
			const answer = result instanceof Answer ? result : new Answer(200, result);
			if (answer.headers) return reply.code(answer.status).headers(answer.headers).send(answer.body);
			if (!shape) throw new Error(`${route} must declare its reply`);
			return reply.code(answer.status).send(present(request.ctx, shape, answer.body));
		},
	});
}
