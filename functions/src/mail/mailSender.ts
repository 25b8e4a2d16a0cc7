import { withTimeout } from "es-toolkit";

/** Each SMTP step has this long. Nodemailer's defaults are up to 10 minutes. */
const STEP_TIMEOUT_MS = 5000;
/** Shorter than the app's request timeout, so the app learns of the failure. */
const SEND_TIMEOUT_MS = 12_000;

export interface MailMessage {
	to: string;
	subject: string;
	text: string;
	html: string;
}

/** Resolves when the SMTP server has accepted the message. */
export type SendMail = (message: MailMessage) => Promise<void>;

interface SmtpOptions {
	/** `smtps://user:password@host:465`, or `smtp://…:587` for STARTTLS. */
	smtpUrl: string;
	fromAddress: string;
	/** False only for a server on loopback. */
	requiresTls?: boolean;
	stepTimeoutMs?: number;
}

export function createMailSender({
	smtpUrl,
	fromAddress,
	requiresTls = true,
	stepTimeoutMs = STEP_TIMEOUT_MS,
}: SmtpOptions): SendMail {
	return async (message) => {
		const { createTransport } = await import("nodemailer");
		const transport = createTransport({
			url: smtpUrl,
			requireTLS: requiresTls,
			dnsTimeout: stepTimeoutMs,
			connectionTimeout: stepTimeoutMs,
			greetingTimeout: stepTimeoutMs,
			socketTimeout: stepTimeoutMs,
		});
		const from = { name: "Wijha", address: fromAddress };
		await withTimeout(() => transport.sendMail({ ...message, from }), SEND_TIMEOUT_MS);
	};
}
