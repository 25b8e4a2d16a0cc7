import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import type { MailMessage } from "../../functions/src/mail/mailSender";
import { MAIL_HOST } from "./mailAddresses";

interface SmtpServer {
	port: number;
	close(): Promise<void>;
}

/** Starts an SMTP server on loopback that hands each message to onMessage and delivers none. Port 0 takes a free port. */
export async function startSmtpServer(
	port: number,
	onMessage: (message: MailMessage) => void,
): Promise<SmtpServer> {
	const smtpServer = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		onData: (stream, _session, sendReply) => {
			parseMessage(stream)
				.then(onMessage)
				.then(() => sendReply(), sendReply);
		},
	});
	const tcpServer = smtpServer.listen(port, MAIL_HOST);
	await once(tcpServer, "listening");
	// Without a listener, one reset connection would end the process.
	smtpServer.on("error", console.error);
	return {
		port: (tcpServer.address() as AddressInfo).port,
		close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
	};
}

async function parseMessage(stream: NodeJS.ReadableStream): Promise<MailMessage> {
	const { to, subject = "", text = "", html = "" } = await PostalMime.parse(await buffer(stream));
	return { to: to?.[0]?.address ?? "", subject, text, html };
}
