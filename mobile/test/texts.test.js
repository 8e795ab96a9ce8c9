import fs from "node:fs";
import path from "node:path";
import en from "../src/locales/en";

const APP = path.join(__dirname, "..");

const code = ["app", "components", "hooks", "services", "src", "utils"]
	.flatMap((folder) =>
		fs.readdirSync(path.join(APP, folder), { recursive: true }).map((file) => path.join(APP, folder, file)),
	)
	.filter((file) => /\.jsx?$/.test(file))
	.map((file) => fs.readFileSync(file, "utf8"))
	.join("\n");

const keysOf = (texts, prefix = "") =>
	Object.entries(texts).flatMap(([key, text]) =>
		typeof text === "string" ? prefix + key.replace(/_\w+$/, "") : keysOf(text, `${prefix}${key}.`),
	);

const matches = (pattern) => [...code.matchAll(pattern)].map(([, key]) => key);

test("every text that the code names exists", () => {
	const named = matches(/\b(?:t|translate)\(\s*"([\w.]+)"/g);
	expect(named.length).toBeGreaterThan(200);
	expect(named.filter((key) => !keysOf(en).includes(key))).toEqual([]);
});

test("every icon that the code names is in the font", () => {
	const glyphs = require("@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json");
	const named = matches(/(?:\bicon(?:=|: )|<Icon name=)"([\w-]+)"/g);
	expect(named.length).toBeGreaterThan(50);
	expect(named.filter((name) => !(name in glyphs))).toEqual([]);
});
