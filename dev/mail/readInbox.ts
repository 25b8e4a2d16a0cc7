import { extractSignInCode } from "@wijha/domain";
import type { MailMessage } from "../../functions/src/mail/mailSender";
import { INBOX_PORT, MAIL_HOST } from "./mailAddresses";

/** Returns the code in the latest message that serveMail.ts received for `address`. */
export async function readLatestSignInCode(address: string): Promise<string> {
	const query = new URLSearchParams({ to: address });
	const response = await fetch(`http://${MAIL_HOST}:${INBOX_PORT}/messages?${query}`);
	const latestMessage = ((await response.json()) as MailMessage[]).at(-1);
	if (!latestMessage) throw new Error(`The local inbox has no message to ${address}`);
	return extractSignInCode(latestMessage.subject);
}
