import { PostgresDialect } from "kysely";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 5000;

// Instants and counts are bigint, which pg would hand over as strings.
const types = {
	getTypeParser: (type, format) =>
		type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type, format),
};

export function postgresDialect({ url }) {
	const pool = new pg.Pool({
		connectionString: url,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		keepAlive: true,
		types,
	});
	// A dropped connection would end the process. The query that meets it reports it instead.
	const ignore = () => {};
	pool.on("error", ignore);
	pool.on("connect", (client) => client.on("error", ignore));
	return new PostgresDialect({ pool });
}
