import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { UPLOAD_TYPE } from "./files/uploads.js";
import { describeAnswers, validatorCompiler } from "./http/router.js";

function describeRoute(input) {
	const { schema, url } = jsonSchemaTransform(input);
	const declaration = input.route.config?.declaration;
	if (!declaration) return { url, schema };
	const upload = declaration.upload && {
		consumes: [UPLOAD_TYPE],
		body: { type: "string", format: "binary" },
	};
	return { url, schema: { ...schema, ...upload, response: describeAnswers(declaration) } };
}

/** The plugin sees only routes added after it, so they are declared again on an app that never listens. */
export async function openApiOf(routes) {
	const app = Fastify({ exposeHeadRoutes: false }).setValidatorCompiler(validatorCompiler);
	await app.register(swagger, {
		openapi: {
			info: { title: "Reservation Book", version: "1" },
			components: {
				securitySchemes: {
					bearer: { type: "http", scheme: "bearer" },
					basic: { type: "http", scheme: "basic" },
				},
			},
		},
		transform: describeRoute,
	});
	for (const route of routes) app.route({ ...route, handler() {} });
	await app.ready();
	return app.swagger();
}
