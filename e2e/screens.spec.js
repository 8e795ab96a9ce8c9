// Every screen at both sizes and in both themes. The pictures land in test-results/.
import AxeBuilder from "@axe-core/playwright";
import { SIZES } from "./support/chromium.js";
import { expect, test } from "./support/fixtures.js";
import { openDemo, tour, TOUR_TIME } from "./support/tour.js";

const CONTROLS =
	"button, input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";

const smallTargets = (page) =>
	page.locator(CONTROLS).evaluateAll((controls) =>
		controls
			.filter((control) => {
				const { width, height } = (control.closest("label") ?? control).getBoundingClientRect();
				return width > 0 && Math.min(width, height) < 43.5;
			})
			.map((control) => control.ariaLabel ?? control.textContent),
	);

// A missing text is logged as an error, which the fixture catches. These are texts with a gap left in them.
const unfilled = async (page) =>
	(await page.locator("body").innerText()).match(/\{\{\w+\}\}|\bundefined\b|\bNaN\b/g) ?? [];

async function seriousFaults(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

for (const [size, viewport] of Object.entries(SIZES)) {
	for (const theme of ["dark", "light"]) {
		test.describe(`${size}, ${theme}`, () => {
			test.use({ viewport, startTime: TOUR_TIME });

			test("no screen has a serious access fault or a small target", async ({ page, server }, info) => {
				test.setTimeout(600_000);
				const faults = [];
				async function onScreen(name) {
					await page.screenshot({ path: info.outputPath(`${name}.png`) });
					const found = [
						...(await seriousFaults(page)),
						...(await smallTargets(page)),
						...(await unfilled(page)),
					];
					faults.push(...found.map((fault) => `${name}: ${fault}`));
				}
				await tour(page, server, { manager: await openDemo(server), theme, onScreen });
				expect(faults).toEqual([]);
			});
		});
	}
}
