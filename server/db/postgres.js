// PostgreSQL, with a limit on every wait: a request gets its answer or a 503 within 15 seconds.
import { PostgresAdapter, PostgresDialect } from "kysely";
import pg from "pg";
import { StorageUnavailable } from "./failures.js";

const CONNECT_MS = 5000;
const PROBE_MS = 2500;

/**
 * `settings` are PostgreSQL's own limits, which work even when this process is frozen.
 * After `silenceMs` without a byte a connection is given up, unless `mayRunLong` and it is seen at work.
 * Reports queue for a thread, so for `failFastMs` after one has waited in vain the next do not wait too.
 */
const LIMITS = {
	request: {
		settings: { statement_timeout: "6s", idle_in_transaction_session_timeout: "5s" },
		silenceMs: 7000,
	},
	report: { settings: { lock_timeout: "6s" }, silenceMs: 4000, mayRunLong: true, failFastMs: 1000 },
	migration: {
		settings: { idle_in_transaction_session_timeout: "60s", idle_session_timeout: "60s" },
		silenceMs: 4000,
		mayRunLong: true,
	},
};

// Through pg_settings, since an older PostgreSQL refuses a name that it does not know.
const APPLY_SETTINGS = `select pg_backend_pid() as pid, set_config(name, value, false)
	from json_each_text($1) join pg_settings on name = key`;
// An answer sent a moment ago may still be on its way.
const AT_WORK = `select 1 from pg_stat_activity where pid = $1 and (
	state = 'active' and wait_event_type is distinct from 'Client' or state_change > now() - interval '1s')`;

const WAITED_TOO_LONG = /^(57014|55P03|25P03|57P05)$/;
const SESSION_ENDED = /^(08|25P03|57P)/;
const COMMIT_REFUSED = /^(23|40)/;
const CONNECT_TIMED_OUT = /connection timeout/;

const NOT_ANSWERING = "The database is not answering. Try again in a moment.";
const MAYBE_SAVED =
	"The database is not answering, and this may have been saved. Check before you try again.";

// Instants and counts are bigint, which pg would hand over as strings.
const types = {
	getTypeParser: (type, format) =>
		type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format),
};

class Client extends pg.Client {
	constructor(options) {
		super(options);
		// A dropped connection would end the process. The query that meets it reports it instead.
		this.on("error", () => (this.isLost = true));
	}

	// pg would keep the socket until the other side said goodbye, which a silent one never does.
	end(callback) {
		const socket = this.connection.stream;
		socket.once("finish", () => socket.destroy());
		return super.end(callback);
	}
}

/** Asks on a new connection, which tells a long query from a dead line. */
async function isAtWork(url, pid) {
	const probe = new Client({
		connectionString: url,
		connectionTimeoutMillis: PROBE_MS,
		query_timeout: PROBE_MS,
	});
	try {
		await probe.connect();
		return (await probe.query(AT_WORK, [pid])).rowCount > 0;
	} catch {
		return false;
	} finally {
		probe.end();
	}
}

async function queryUnlessSilent(client, text, values, { url, silenceMs, mayRunLong }) {
	const socket = client.connection.stream;
	let isAnswered = false;
	async function onSilence() {
		const { bytesRead } = socket;
		const isWorthWaiting = mayRunLong && (await isAtWork(url, client.pid));
		// If it was this process that stalled, the answer is waiting to be read.
		await new Promise(setImmediate);
		if (isAnswered) return;
		if (isWorthWaiting || socket.bytesRead > bytesRead) socket.setTimeout(silenceMs);
		else socket.destroy(new StorageUnavailable(NOT_ANSWERING));
	}
	socket.setTimeout(silenceMs).on("timeout", onSilence);
	try {
		return await client.query(text, values);
	} finally {
		isAnswered = true;
		socket.setTimeout(0).off("timeout", onSilence);
	}
}

async function query(client, text, values, limits) {
	if (client.isLost) {
		// PostgreSQL rolls back by itself, and failing here would hide the first error.
		if (text === "rollback") return { command: "ROLLBACK" };
		throw new StorageUnavailable(NOT_ANSWERING);
	}
	try {
		return await queryUnlessSilent(client, text, values, limits);
	} catch (cause) {
		if (!(cause instanceof pg.DatabaseError) || SESSION_ENDED.test(cause.code)) client.isLost = true;
		if (text === "commit" && !COMMIT_REFUSED.test(cause.code))
			throw new StorageUnavailable(MAYBE_SAVED, { cause });
		throw WAITED_TOO_LONG.test(cause.code) ? new StorageUnavailable(NOT_ANSWERING, { cause }) : cause;
	}
}

function limitedPool(limits) {
	const pool = new pg.Pool({
		Client,
		connectionString: limits.url,
		connectionTimeoutMillis: CONNECT_MS,
		keepAlive: true,
		types,
		async onConnect(client) {
			client.pid = (await query(client, APPLY_SETTINGS, [limits.settings], limits)).rows[0].pid;
		},
	});
	pool.on("error", () => {});
	let failFastUntil = 0;
	function noteAndThrow(error) {
		if (limits.failFastMs && error instanceof StorageUnavailable) {
			failFastUntil = performance.now() + limits.failFastMs;
		}
		throw error;
	}

	return {
		async connect() {
			if (performance.now() < failFastUntil) throw new StorageUnavailable(NOT_ANSWERING);
			const client = await pool.connect().catch((cause) => {
				const isSilent = CONNECT_TIMED_OUT.test(cause.message);
				noteAndThrow(isSilent ? new StorageUnavailable(NOT_ANSWERING, { cause }) : cause);
			});
			return {
				query: (text, values) => query(client, text, values, limits).catch(noteAndThrow),
				release: (isSpoilt) => client.release(isSpoilt || client.isLost),
			};
		},
		end: () => pool.end(),
	};
}

/** Reports connect as `readonly`. The adapter keeps the `url`, for migrations to open their own connection. */
export function postgresDialect({ url, readonly, purpose = readonly ? "report" : "request" }) {
	const dialect = new PostgresDialect({ pool: limitedPool({ url, ...LIMITS[purpose] }) });
	dialect.createAdapter = () => Object.assign(new PostgresAdapter(), { url });
	return dialect;
}
