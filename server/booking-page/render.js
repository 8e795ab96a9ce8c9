import { fileURLToPath } from "node:url";
import { Eta } from "eta";

const eta = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

/** Answers with one of the pages in views/. */
export const render = (reply, view, data) =>
	reply.type("text/html; charset=utf-8").send(eta.render(view, data));
