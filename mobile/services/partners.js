import { getItems, send } from "./http";

export const partnersQuery = {
	queryKey: ["partners"],
	queryFn: () => getItems("/partners"),
	meta: { isKept: true },
};

export const savePartner = (id, partner) =>
	id ? send("PATCH", `/partners/${id}`, partner) : send("POST", "/partners", partner);
