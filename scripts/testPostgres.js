// Runs the API tests on PostgreSQL: at the given URL, or else on a throwaway cluster.
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { createDatabase, startCluster } from "../server/test/support/postgresCluster.js";

const TESTS = fileURLToPath(new URL("../server/test/", import.meta.url));
const USAGE = "Usage: npm run test:postgres [-- postgres://user:password@host/database]";

const testsIn = (folder) =>
	(fs.existsSync(folder) ? fs.readdirSync(folder) : [])
		.filter((name) => name.endsWith(".test.js"))
		.map((name) => path.join(folder, name));

async function assertUsable(url) {
	if (!/^postgres(ql)?:\/\//.test(url)) throw new Error(`This is not a PostgreSQL URL.\n${USAGE}`);
	const trial = await createDatabase(url).catch((error) => {
		throw new Error(
			`The tests need to create databases at this URL, and cannot: ${error.message || error.code}`,
		);
	});
	await trial.drop();
}

async function runTests(url) {
	const files = [...testsIn(TESTS), ...testsIn(path.join(TESTS, "postgres"))];
	const child = spawn(
		process.execPath,
		["--test", "--test-reporter=spec", "--test-concurrency=2", ...files],
		{
			stdio: "inherit",
			env: { ...process.env, TEST_DATABASE_URL: url },
		},
	);
	// An interrupted run still has a cluster to stop.
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
	const [code] = await once(child, "close");
	return code ?? 1;
}

let cluster;
try {
	const given = process.argv[2] ?? process.env.TEST_DATABASE_URL;
	if (!given) {
		console.log("Starting a throwaway PostgreSQL cluster.");
		cluster = await startCluster();
	}
	const url = given || cluster.url;
	await assertUsable(url);
	process.exitCode = await runTests(url);
} catch (error) {
	console.error(error.message);
	process.exitCode = 1;
} finally {
	await cluster?.stop();
}
