import helmet from "@fastify/helmet";

/**
 * The token lives in localStorage, so no page may run a script from anywhere else.
 * A private page's address is its key, so no page names itself as a referrer.
 */
export const registerPageHeaders = (scope, { mayBeFramed = false } = {}) =>
	scope.register(helmet, {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				defaultSrc: ["'self'"],
				scriptSrc: ["'self'"],
				styleSrc: ["'self'", "'unsafe-inline'"],
				imgSrc: ["'self'", "data:"],
				// Call recordings play from the phone line's own address.
				mediaSrc: ["https:", "http:"],
				objectSrc: ["'none'"],
				baseUri: ["'none'"],
				formAction: ["'self'"],
				frameAncestors: mayBeFramed ? null : ["'none'"],
			},
		},
		xFrameOptions: mayBeFramed ? false : { action: "deny" },
		crossOriginResourcePolicy: { policy: mayBeFramed ? "cross-origin" : "same-origin" },
		referrerPolicy: { policy: "no-referrer" },
		// These belong to HTTPS, and the app must work over plain HTTP on a restaurant's network.
		strictTransportSecurity: false,
		crossOriginOpenerPolicy: false,
		originAgentCluster: false,
	});
