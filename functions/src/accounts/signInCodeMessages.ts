import { getTextDirection, type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from "@wijha/domain";
import type { MailMessage } from "../mail/mailSender";

const STRINGS = {
	en: {
		appName: "Wijha",
		codeTitle: "Your Wijha code",
		codeInstruction: `Enter this code in the app. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
		noAccountTitle: "This email has no Wijha account",
		noAccountInstruction:
			"We were asked for a sign-in code, but no account uses this address. Try another email, or choose Create account in the app.",
		footnote: "If this wasn't you, you can safely ignore this email.",
	},
	ar: {
		appName: "وِجهة",
		codeTitle: "رمز الدخول إلى وِجهة",
		codeInstruction: `أدخل هذا الرمز في التطبيق. يعمل مرة واحدة خلال ${SIGN_IN_CODE_LIFETIME_MINUTES} دقائق. لا تشاركه مع أحد.`,
		noAccountTitle: "لا يوجد حساب في وِجهة بهذا البريد",
		noAccountInstruction:
			"وصلنا طلب رمز دخول، لكن لا يوجد حساب بهذا البريد. جرّب بريداً آخر، أو اختر «إنشاء حساب» في التطبيق.",
		footnote: "إن لم يكن الطلب منك فتجاهل هذه الرسالة.",
	},
} satisfies Record<Language, Record<string, string>>;

/** Holds no user input, so it is interpolated into HTML without escaping. */
interface MessageContent {
	title: string;
	instruction: string;
	code?: string;
}

export function buildCodeMessage(to: string, language: Language, code: string): MailMessage {
	const { codeTitle, codeInstruction } = STRINGS[language];
	return buildMessage(to, language, { title: codeTitle, instruction: codeInstruction, code });
}

export function buildNoAccountMessage(to: string, language: Language): MailMessage {
	const { noAccountTitle, noAccountInstruction } = STRINGS[language];
	return buildMessage(to, language, { title: noAccountTitle, instruction: noAccountInstruction });
}

function buildMessage(to: string, language: Language, content: MessageContent): MailMessage {
	// With the code in the subject, the user can read it from the notification.
	const subject = content.code ? `${content.title}: ${content.code}` : content.title;
	return {
		to,
		subject,
		text: [subject, content.instruction, STRINGS[language].footnote].join("\n\n"),
		html: renderHtml(language, content),
	};
}

// Mail clients drop style sheets and the attributes of <html>, so both are on the elements.
function renderHtml(language: Language, { title, instruction, code }: MessageContent): string {
	const { appName, footnote } = STRINGS[language];
	const codeHtml = code
		? `<p dir="ltr" style="margin:20px 0 0;padding:18px;border-radius:16px;background:#E1F1EB;color:#0A6B57;font:600 32px Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">${code}</p>`
		: "";
	return `<!doctype html>
<meta name="viewport" content="width=device-width,initial-scale=1">
<div lang="${language}" dir="${getTextDirection(language)}" style="padding:24px 16px;background:#F7F6F3;color:#121413;font:16px/1.6 -apple-system,'Segoe UI',Tahoma,sans-serif">
	<div style="max-width:400px;margin:auto;padding:24px;border:1px solid #E6E5E0;border-radius:18px;background:#FFFFFF">
		<p style="margin:0 0 16px;color:#0A6B57;font-weight:600">${appName}</p>
		<h1 style="margin:0 0 8px;font-size:22px">${title}</h1>
		<p style="margin:0">${instruction}</p>
		${codeHtml}
		<p style="margin:20px 0 0;color:#656A67;font-size:13px">${footnote}</p>
	</div>
</div>`;
}
