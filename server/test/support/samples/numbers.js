import { TODAY } from "../testApp.js";

export const samples = {
	"GET /partners/uncredited": (v) => ({ query: { from: TODAY, to: TODAY, partnerId: v.partner } }),
};
