// Runs the API tests, or the named files, on PostgreSQL: at the given URL, or else on a throwaway cluster.
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { createDatabase, startCluster } from "../server/test/support/postgresCluster.js";

const TESTS = fileURLToPath(new URL("../server/test/", import.meta.url));
const USAGE = "Usage: npm run test:postgres -- [postgres://user:password@host/database] [FILE.test.js ...]";

const isTestFile = (argument) => argument.endsWith(".test.js");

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

function filesToRun(named) {
	const missing = named.find((file) => !fs.existsSync(file));
	if (missing) throw new Error(`There is no test file ${missing}.\n${USAGE}`);
	return named.length > 0 ? named : [...testsIn(TESTS), ...testsIn(path.join(TESTS, "postgres"))];
}

async function runTests(url, files) {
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
	const args = process.argv.slice(2);
	const files = filesToRun(args.filter(isTestFile));
	const given = args.find((argument) => !isTestFile(argument)) ?? process.env.TEST_DATABASE_URL;
	if (!given) {
		console.log("Starting a throwaway PostgreSQL cluster.");
		cluster = await startCluster();
	}
	const url = given || cluster.url;
	await assertUsable(url);
	process.exitCode = await runTests(url, files);
} catch (error) {
	console.error(error.message);
	process.exitCode = 1;
} finally {
	await cluster?.stop();
}
