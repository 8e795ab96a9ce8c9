import { clientOf, ok } from "../server/test/support/client.js";
import { button, field, text } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const EMAIL = "manager@example.com";

async function askForCode(page, server, email = EMAIL) {
	await page.goto(`${server.address}/app`);
	await field(page, "E-mail address").fill(email);
	await button(page, "Send me a code").click();
}

test("a manager whose inbox a stranger has filled signs in with a code from it", async ({
	page,
	server,
	house,
}) => {
	for (let asked = 0; asked < 4; asked++)
		await ok(clientOf(server.send).post("/auth/code", { email: EMAIL }));
	await askForCode(page, server);
	await expect(page.getByText("Use one that was sent already.")).toBeVisible();
	await page.screenshot({ path: "test-results/sign-in-limit.png" });
	await field(page, "Code").fill(server.codeFor(EMAIL));
	await button(page, "Sign in").click();
	await expect(page.getByText("No bookings yet")).toBeVisible();
	expect(await house.day()).toEqual([]);
});

test("a mail that failed is not called sent", async ({ page, server }) => {
	const failure = { code: "mail_failed", message: "The code could not be e-mailed." };
	await page.route("**/auth/code", (route) => route.fulfill({ status: 503, json: failure }));
	await askForCode(page, server);
	await expect(text(page, failure.message)).toBeVisible();
	await expect(field(page, "Code")).toHaveCount(0);
});

test("with sign-up closed, a newcomer is told to ask for an invite and gets no form", async ({
	page,
	server,
}) => {
	server.settings.venueSignup = "off";
	await askForCode(page, server, "newcomer@example.com");
	await field(page, "Code").waitFor();
	await field(page, "Code").fill(server.codeFor("newcomer@example.com"));
	await button(page, "Sign in").click();
	await expect(page.getByText("This server takes no new venues.")).toBeVisible();
	await expect(button(page, "Create the venue")).toHaveCount(0);
});
