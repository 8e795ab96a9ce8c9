// Finding things on a screen the way a person or a screen reader does: by role and name.

const named = (role) => (scope, name) =>
	scope
		.getByRole(role, { name, exact: typeof name === "string" })
		.filter({ visible: true })
		.last();

export const button = named("button");
export const radio = named("radio");
export const checkbox = named("checkbox");
export const toggle = named("switch");
export const tab = named("tab");
export const field = (scope, name) => named("textbox")(scope, name).or(named("searchbox")(scope, name));
export const heading = named("heading");

export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).last();

export const dialog = (page) => page.getByRole("dialog").last();

/** Opens the app as the owner of `client`'s token, on this `path` under /app. */
export async function openApp(page, server, client, { path = "", preferences } = {}) {
	// Only once for each token, or a reload would undo a sign-out.
	await page.addInitScript(
		([token, state]) => {
			if (sessionStorage.getItem(token)) return;
			sessionStorage.setItem(token, "given");
			localStorage.setItem("token", token);
			if (state) localStorage.setItem("preferences", JSON.stringify({ state, version: 0 }));
		},
		[client.token, preferences],
	);
	await page.goto(`${server.address}/app/${path}`);
}

export async function openFromMenu(page, entry) {
	await tab(page, "Menu").click();
	await button(page, entry).click();
}

export const close = (page) => button(dialog(page), "Close").click();
export const back = (page) => button(page, "Back").click();
