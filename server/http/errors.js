import { isOverlapRefusal, isUniqueRefusal, storageProblem } from "../db/failures.js";
import { conflict, Refusal } from "../base/refusals.js";

export function refusalOfIssues(issues) {
	const fields = {};
	for (const { path, message } of issues) fields[path.join(".") || "body"] ??= message;
	return new Refusal(422, "invalid", issues[0].message, { fields });
}

function asRefusal(error) {
	if (error instanceof Refusal) return error;
	if (error.statusCode === 413) return new Refusal(413, "too_large", "A request may be at most 1 MB.");
	if (error.statusCode >= 400 && error.statusCode < 500) {
		return new Refusal(422, "invalid", `The request cannot be read: ${error.message}`);
	}
	if (isOverlapRefusal(error)) return conflict("overlap", "Table just taken. Choose another table or time.");
	if (isUniqueRefusal(error))
		return conflict("duplicate", "Someone saved the same thing just now. Try again.");
	const problem = storageProblem(error);
	if (problem) return new Refusal(503, "unavailable", problem);
	return new Refusal(500, "internal", "Something went wrong on the server. Try again.");
}

/** Sets the reply's status and returns the refusal, for the caller to word as JSON or as a page. */
export function prepareRefusal(error, request, reply) {
	const refusal = asRefusal(error);
	// A database error's other properties can quote a guest's row.
	if (refusal.status >= 500) request.log.error({ code: error.code, stack: error.stack }, refusal.message);
	if (refusal.details.retryAfterSec) reply.header("retry-after", refusal.details.retryAfterSec);
	if (refusal.challenge) reply.header("www-authenticate", refusal.challenge);
	reply.removeHeader("etag").code(refusal.status);
	return refusal;
}

export function sendError(error, request, reply) {
	const { code, message, details } = prepareRefusal(error, request, reply);
	return reply.send({ code, message, ...details });
}
