import path from "node:path";
import { z } from "zod";

const urlOf = (protocol, example) => z.url({ protocol, error: `must be a URL like ${example}` });

// "true" trusts the one proxy in front. Trusting every hop would let a client pick its own address.
const PROXY_WORDS = { true: 1, on: 1, false: 0, off: 0 };

function proxyTrust(text) {
	const hops = PROXY_WORDS[text] ?? (/^\d+$/.test(text) ? Number(text) : null);
	return hops === null ? text : hops > 0 && ((address, hop) => hop < hops);
}

const environmentSchema = z
	.object({
		PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
		HOST: z.string().default("127.0.0.1"),
		DATA_DIR: z.string().default("./data"),
		BACKUP_DIR: z.string().optional(),
		DATABASE_URL: z
			.string()
			.regex(/^postgres(ql)?:\/\//, "must start with postgres://")
			.optional(),
		SMTP_URL: urlOf(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
		MAIL_FROM: z.string().optional(),
		PUBLIC_URL: urlOf(/^https?$/, "https://book.example.com").optional(),
		TRUST_PROXY: z.string().default("loopback"),
		VENUE_SIGNUP: z.enum(["on", "off"], "must be on or off").optional(),
	})
	.refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
		path: ["MAIL_FROM"],
		error: "must be set together with SMTP_URL",
	});

// The server's own backups go beside the data, the one place where it is sure to be allowed to write.
function backupSettings({ BACKUP_DIR, DATA_DIR, DATABASE_URL }) {
	const isOff = BACKUP_DIR?.toLowerCase() === "off";
	const isAutomatic = !isOff && !DATABASE_URL;
	const commandFolder = path.resolve((!isOff && BACKUP_DIR) || "backups");
	const folder = isAutomatic && !BACKUP_DIR ? path.resolve(DATA_DIR, "backups") : commandFolder;
	return { isAutomatic, folder, commandFolder };
}

export function readSettings(environment) {
	const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
	const { data: env, error } = environmentSchema.safeParse(given);
	if (error) {
		throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join("\n"));
	}
	return {
		port: env.PORT,
		host: env.HOST,
		database: env.DATABASE_URL
			? { url: env.DATABASE_URL }
			: { file: path.resolve(env.DATA_DIR, "reservation-book.sqlite") },
		backups: backupSettings(env),
		smtpUrl: env.SMTP_URL,
		mailFrom: env.MAIL_FROM,
		publicUrl: env.PUBLIC_URL?.replace(/\/+$/, "") ?? null,
		trustProxy: proxyTrust(env.TRUST_PROXY),
		venueSignup: env.VENUE_SIGNUP ?? null,
	};
}
