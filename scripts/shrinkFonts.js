// Cuts the web build's fonts down to what the app draws, which saves a quarter of the first load.
import { createHash } from "node:crypto";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { create as readFont } from "fontkit";
import subsetFont from "subset-font";

const GLYPHS = createRequire(import.meta.url)(
	"@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json",
);

/** Every icon whose name stands in the sources as a string. */
function iconsNamedIn(sources) {
	const code = sources
		.filter((file) => /\.jsx?$/.test(file))
		.map((file) => fs.readFileSync(file, "utf8"))
		.join("\n");
	return Object.keys(GLYPHS)
		.filter((name) => code.includes(`"${name}"`))
		.map((name) => GLYPHS[name]);
}

export async function shrinkFonts(built, sources) {
	for (const font of built.filter((file) => file.endsWith(".ttf"))) {
		const [name, whole] = [path.basename(font), fs.readFileSync(font)];
		const kept = name.startsWith("Ionicons") ? iconsNamedIn(sources) : readFont(whole).characterSet;
		const options = { targetFormat: "woff2", keepFeatures: ["kern", "mark"], noHinting: true };
		const small = await subsetFont(whole, String.fromCodePoint(...kept), options);

		// Browsers keep these files for a year, so the name has to follow the contents.
		const newName = `${name.split(".")[0]}.${createHash("sha256").update(small).digest("hex").slice(0, 32)}.woff2`;
		fs.writeFileSync(path.join(path.dirname(font), newName), small);
		fs.rmSync(font);
		for (const script of built.filter((file) => file.endsWith(".js"))) {
			fs.writeFileSync(script, fs.readFileSync(script, "utf8").replaceAll(name, newName));
		}
	}
}
