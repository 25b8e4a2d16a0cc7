import express from "express";
import type { MailMessage } from "../../functions/src/mail/mailSender";
import { INBOX_PORT, MAIL_HOST, SMTP_PORT } from "./mailAddresses";
import { startSmtpServer } from "./smtpServer";

/** Prints each message that the functions send, and lists them at GET /messages?to=ADDRESS for tests. */
async function serveMail(): Promise<void> {
	const messages: MailMessage[] = [];
	await startSmtpServer(SMTP_PORT, (message) => {
		messages.push(message);
		console.log(`To: ${message.to}\nSubject: ${message.subject}\n\n${message.text}`);
	});
	express()
		.get("/messages", (request, response) => {
			response.json(messages.filter(({ to }) => to === request.query.to));
		})
		.listen(INBOX_PORT, MAIL_HOST);
}

void serveMail();
