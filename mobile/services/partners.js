import { getItems, send } from "./http";

export const partnersQuery = {
	queryKey: ["partners"],
	queryFn: () => getItems("/partners"),
	meta: { isKept: true },
};

export const savePartner = (id, partner) =>
	id ? send("PATCH", `/partners/${id}`, partner) : send("POST", "/partners", partner);

export const termsQuery = (partnerId) => ({
	queryKey: ["terms", partnerId],
	queryFn: () => getItems(`/partners/${partnerId}/terms`),
});

export const saveTerms = (partnerId, id, terms) =>
	id ? send("PUT", `/terms/${id}`, terms) : send("POST", `/partners/${partnerId}/terms`, terms);

export const removeTerms = (id) => send("DELETE", `/terms/${id}`);
