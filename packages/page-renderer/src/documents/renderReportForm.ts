import type { LocalizedText } from "@wijha/domain";
import { html } from "hono/html";
import type { Html, RenderedDocument } from "../htmlDocument";
import { renderIcon } from "../interfaceIcons";
import { getBasePath } from "../sitePaths";
import { renderSiteLayout, type SiteOptions } from "./siteLayout";

export const REPORT_REASONS = ["scam", "impersonation", "harmful", "copyright", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const MAX_REPORT_DETAILS_LENGTH = 1000;

const REASON_LABELS: Record<ReportReason, LocalizedText> = {
	scam: { en: "Scam, phishing or spam", ar: "احتيال أو تصيّد أو إزعاج" },
	impersonation: { en: "Pretending to be someone else", ar: "انتحال شخصية أو نشاط تجاري" },
	harmful: { en: "Hateful, violent or sexual content", ar: "كراهية أو عنف أو محتوى جنسي" },
	copyright: { en: "Uses my work or trademark", ar: "تستخدم عملي أو علامتي التجارية" },
	other: { en: "Something else", ar: "سبب آخر" },
};

const ERROR_MESSAGES = {
	reasonRequired: { en: "Choose a reason.", ar: "اختر سببًا للبلاغ." },
	detailsTooLong: {
		en: `Shorten the details to ${MAX_REPORT_DETAILS_LENGTH} characters.`,
		ar: `اختصر التفاصيل إلى ${MAX_REPORT_DETAILS_LENGTH} حرف.`,
	},
	rateLimited: {
		en: "Too many reports came from your network. Try again in an hour.",
		ar: "وصلتنا بلاغات كثيرة من شبكتك. حاول مجددًا بعد ساعة.",
	},
} satisfies Record<string, LocalizedText>;
export type ReportError = keyof typeof ERROR_MESSAGES;

const STRINGS = {
	title: { en: "Report this page", ar: "الإبلاغ عن الصفحة" },
	introduction: {
		en: "Send an anonymous report about",
		ar: "أرسل بلاغًا لا يكشف هويتك عن",
	},
	reason: { en: "What’s wrong?", ar: "ما المشكلة؟" },
	details: { en: "Details (optional)", ar: "التفاصيل (اختياري)" },
	send: { en: "Send report", ar: "إرسال البلاغ" },
	sentTitle: { en: "Thanks for telling us", ar: "شكرًا لإبلاغك" },
	sentMessage: {
		en: "We’ll review the page against our terms.",
		ar: "سنراجع الصفحة وفق شروط الاستخدام.",
	},
	back: { en: "Back to the page", ar: "العودة إلى الصفحة" },
} satisfies Record<string, LocalizedText>;

/** A refused submission, which the form shows again with its error. */
interface RefusedReport {
	reason: ReportReason | undefined;
	details: string;
	error: ReportError;
}

export function renderReportForm(
	options: SiteOptions,
	handle: string,
	refusedReport?: RefusedReport,
): RenderedDocument {
	const { language } = options;
	const renderError = (error: ReportError): Html | false =>
		refusedReport?.error === error && html`<p role="alert">${ERROR_MESSAGES[error][language]}</p>`;
	const reasonOptions = REPORT_REASONS.map(
		(reason) =>
			html`<label><input type="radio" name="reason" value="${reason}" required${reason === refusedReport?.reason && " checked"}>${REASON_LABELS[reason][language]}</label>`,
	);
	const main = html`<main>
		<h1>${STRINGS.title[language]}</h1>
		<p>${STRINGS.introduction[language]} <bdi dir="ltr">@${handle}</bdi></p>
		<form method="post">
			${renderError("rateLimited")}
			<fieldset><legend>${STRINGS.reason[language]}</legend><div class="card">${reasonOptions}</div></fieldset>
			${renderError("reasonRequired")}
			<label for="details">${STRINGS.details[language]}</label>
			<textarea class="card" id="details" name="details" rows="4" maxlength="${MAX_REPORT_DETAILS_LENGTH}">${refusedReport?.details}</textarea>
			${renderError("detailsTooLong")}
			<button class="button">${STRINGS.send[language]}</button>
		</form>
	</main>`;
	return renderSiteLayout(options, STRINGS.title[language], main);
}

export function renderReportConfirmation(options: SiteOptions, handle: string): RenderedDocument {
	const { publicBaseUrl, language } = options;
	const main = html`<main class="notice">
		${renderIcon("check")}
		<div>
			<h1>${STRINGS.sentTitle[language]}</h1>
			<p>${STRINGS.sentMessage[language]}</p>
			<a class="button" href="${getBasePath(publicBaseUrl)}/${handle}?lang=${language}">${STRINGS.back[language]}</a>
		</div>
	</main>`;
	return renderSiteLayout(options, STRINGS.sentTitle[language], main);
}
