import { fileURLToPath } from "node:url";
import { formatPhone } from "@reservation-book/rules";
import { Eta } from "eta";

const eta = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

const contactOf = ({ phone, address }) => ({ address, dial: phone, phone: phone && formatPhone(phone) });

/** Answers with one of the pages in views/. Given a `venue`, it ends with how to reach it. */
export const render = (reply, view, data) =>
	reply
		.type("text/html; charset=utf-8")
		.send(eta.render(view, { ...data, contact: data.venue && contactOf(data.venue) }));

/**
 * Back must find a form as it was left, which a browser can do only if it may keep the page.
 * Under a partner's link it may not, since the next guest could press Back.
 */
export function renderForm(reply, view, data) {
	if (!reply.request.params.partnerKey) reply.header("cache-control", "private, no-cache");
	return render(reply, view, data);
}
