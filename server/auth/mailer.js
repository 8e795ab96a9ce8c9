import { Refusal } from "../http/refusals.js";

// Left to itself, a server that greets and then stalls holds a sign-in for ten minutes.
const TIMEOUTS = { connectionTimeout: 7000, greetingTimeout: 7000, socketTimeout: 20_000 };

const consoleMailer = { sendCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };

export function createMailer({ smtpUrl, mailFrom }) {
	if (!smtpUrl) return consoleMailer;
	return {
		async sendCode(email, code, lifetimeMin) {
			const { createTransport } = await import("nodemailer");
			try {
				await createTransport({ url: smtpUrl, ...TIMEOUTS }).sendMail({
					from: mailFrom,
					to: { address: email },
					subject: "Your Reservation Book sign-in code",
					text: `Your sign-in code is ${code}\n\nIt works once, within ${lifetimeMin} minutes.\nIf you did not ask for it, ignore this message.\n`,
				});
			} catch (error) {
				console.error(`The mail server did not take a sign-in code: ${error.message}`);
				throw new Refusal(
					503,
					"mail_failed",
					"The code could not be e-mailed. Check the address and try again.",
				);
			}
		},
	};
}
