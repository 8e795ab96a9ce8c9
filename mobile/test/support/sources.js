import fs from "node:fs";
import path from "node:path";

const APP = path.join(__dirname, "../..");

const code = ["app", "components", "constants", "hooks", "services", "src", "utils"]
	.flatMap((folder) =>
		fs.readdirSync(path.join(APP, folder), { recursive: true }).map((file) => path.join(APP, folder, file)),
	)
	.filter((file) => /\.jsx?$/.test(file))
	.map((file) => fs.readFileSync(file, "utf8"))
	.join("\n");

/** The first group of every match in the app's code. */
export const foundInCode = (pattern) => [...code.matchAll(pattern)].map(([, found]) => found);
