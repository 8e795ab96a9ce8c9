// Turns route declarations into Fastify routes. A declaration has:
//   route    "METHOD /path"
//   access   a key of GATES, which runs before the body is read
//   query, body   zod schemas
//   polled   true if the reply depends only on the venue's data, the role and today's date
//   run      (ctx, { id, query, body }) → a record, an Answer, or nothing for 204
import { idField } from "@reservation-book/rules";
import { GATES } from "../auth/gates.js";
import { refusalOfIssues } from "./errors.js";
import { notFound } from "./refusals.js";

class Answer {
	constructor(status, body, headers = {}) {
		Object.assign(this, { status, body, headers });
	}
}

export const created = (record, isNew = true) => new Answer(isNew ? 201 : 200, record);

export const jsonText = ({ body, length }) =>
	new Answer(200, body, { "content-type": "application/json; charset=utf-8", "content-length": length });

const FILE_TYPES = { csv: "text/csv; charset=utf-8", pdf: "application/pdf" };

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

const etagOf = ({ venue, staff, today }) => `W/"${venue.id}.${staff.role}.${venue.revision}.${today}"`;

function idInPath({ id }) {
	if (id === undefined) return id;
	const { data } = idField.safeParse(id);
	if (!data) throw notFound("record");
	return data;
}

export function registerRoute(app, { route, access, summary, query, body, polled, run }) {
	const [method, url] = route.split(" ");
	const admit = GATES[access];
	if (!admit) throw new Error(`${route} must say who may call it`);

	app.route({
		method,
		url,
		schema: {
			summary,
			tags: [access],
			security: access === "public" ? [] : [{ bearer: [] }],
			...(query && { querystring: query }),
			...(body && { body }),
		},
		async onRequest(request, reply) {
			await admit(request.ctx, request.headers.authorization);
			if (!polled) return;
			const etag = etagOf(request.ctx);
			reply.header("etag", etag);
			if (request.headers["if-none-match"] === etag) return reply.code(304).send();
		},
		async handler(request, reply) {
			const input = { id: idInPath(request.params), query: request.query, body: request.body };
			const result = await run(request.ctx, input);
			if (result === undefined) return reply.code(204).send();
			if (!(result instanceof Answer)) return result;
			return reply.code(result.status).headers(result.headers).send(result.body);
		},
	});
}
