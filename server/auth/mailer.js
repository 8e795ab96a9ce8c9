import { Refusal } from "../base/refusals.js";

// The app waits 15 seconds for an answer, and should hear that the mail failed.
const TIMEOUTS = { dnsTimeout: 3000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 9000 };

const consoleMailer = {
	sendCode: (email, code, { longCode }) =>
		console.log(`Sign-in code for ${email}: ${code}\nLong code for ${email}: ${longCode}`),
};

const textOf = (code, { longCode, lifetimeMin }) => `Your sign-in code is ${code}

It works once, within ${lifetimeMin} minutes.
If the app asks for the long code, enter ${longCode}

If you did not ask for this, ignore it.
`;

export function createMailer({ smtpUrl, mailFrom }) {
	if (!smtpUrl) return consoleMailer;

	async function withMailServer(use) {
		const { createTransport } = await import("nodemailer");
		const { username, password } = new URL(smtpUrl);
		try {
			await use(
				createTransport({ url: smtpUrl, ...TIMEOUTS, ...((username || password) && { requireTLS: true }) }),
			);
		} catch (error) {
			console.error(`The mail server did not take a sign-in code: ${error.message}`);
			throw new Refusal(
				503,
				"mail_failed",
				"The code could not be e-mailed. Check the address and try again.",
			);
		}
	}

	return {
		sendCode: (email, code, more) =>
			withMailServer((transport) =>
				transport.sendMail({
					from: mailFrom,
					to: { address: email },
					subject: "Your Reservation Book sign-in code",
					text: textOf(code, more),
				}),
			),
		// Meets the mail server all the same, so that a stranger waits and fails as staff would.
		sendNothing: () => withMailServer((transport) => transport.verify()),
	};
}
