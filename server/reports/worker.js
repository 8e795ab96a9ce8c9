import { move, transferableSymbol, valueSymbol, workerData } from "piscina";
import { connect } from "../db/connect.js";
import { storageProblem } from "../db/failures.js";
import { Refusal } from "../base/refusals.js";
import { JOBS } from "./jobs.js";

let db;

// Moved, a large reply is not held by both threads.
const handedOver = (result) =>
	move({
		[transferableSymbol]: result.spool?.packed.map(({ buffer }) => buffer) ?? [],
		[valueSymbol]: { result },
	});

// An error loses its class and code between threads, so the expected ones travel as values.
export default async function runJob({ job, scope, request }) {
	try {
		db ??= await connect({ ...workerData, readonly: true });
		return handedOver(await JOBS[job]({ ...scope, db }, request));
	} catch (error) {
		if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
		if (storageProblem(error)) return { storageProblem: storageProblem(error) };
		throw error;
	}
}
