import { createMailSender, type SendMail } from "../../functions/src/mail/mailSender";
import { MAIL_HOST, SMTP_PORT } from "./mailAddresses";

/** Creates the production sender, connected to a local SMTP server. */
export function createLocalMailSender(port = SMTP_PORT): SendMail {
	return createMailSender({
		smtpUrl: `smtp://${MAIL_HOST}:${port}`,
		fromAddress: "no-reply@wijha.test",
		requiresTls: false,
	});
}
