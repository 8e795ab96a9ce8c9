// Runs the real server as its own process on a free loopback port.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { overHttp } from "./client.js";

const CLI = fileURLToPath(new URL("../../cli.js", import.meta.url));
const WAIT_MS = 60_000;

// The developer's own settings must never point a test at a real database or mail server.
const NEUTRAL = {
	HOST: "127.0.0.1",
	PORT: "0",
	DATABASE_URL: "",
	BACKUP_DIR: "",
	SMTP_URL: "",
	PUBLIC_URL: "",
	TRUST_PROXY: "",
	VENUE_SIGNUP: "",
};

/** `env` needs DATA_DIR or DATABASE_URL, unless the command is the demo. */
export async function startServer(env, { command = [process.execPath, CLI, "serve"], cwd } = {}) {
	const child = spawn(command[0], command.slice(1), { cwd, env: { ...process.env, ...NEUTRAL, ...env } });
	const output = createInterface({ input: child.stdout });
	const unread = [];
	let errors = "";
	output.on("line", (line) => unread.push(line));
	child.stderr.on("data", (chunk) => (errors += chunk));
	const exited = once(child, "close");

	async function lineStarting(start) {
		const signal = AbortSignal.timeout(WAIT_MS);
		for (;;) {
			const at = unread.findIndex((line) => line.startsWith(start));
			if (at >= 0) return unread.splice(at, 1)[0].slice(start.length);
			const hasExited = await Promise.race([once(output, "line", { signal }).then(() => false), exited]);
			if (hasExited) throw new Error(`The server exited: ${errors}`);
		}
	}

	const address = await lineStarting("Reservation Book is ready at ");
	return {
		address,
		child,
		send: overHttp(address),
		codeFor: (email) => lineStarting(`Sign-in code for ${email}: `),
		lineStarting,
		errors: () => errors,
		async stop(signal = "SIGTERM") {
			child.kill(signal);
			return (await exited)[0];
		},
	};
}

export const cliCommand = (...args) => [process.execPath, CLI, ...args];
