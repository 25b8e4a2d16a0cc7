import type { Article } from "./article";

export const TERMS_ARTICLE: Article = {
	title: { en: "Terms of use", ar: "شروط الاستخدام" },
	summary: {
		en: "By using Wijha you agree to these terms.",
		ar: "باستخدامك وِجهة فإنك توافق على هذه الشروط.",
	},
	sections: [
		{
			heading: { en: "Your content", ar: "محتواك" },
			text: {
				en: "It stays yours. You allow us to store it and to show what you publish. You are responsible for having the right to use it and for its accuracy, including prices, calories and allergens.",
				ar: "يبقى ملكًا لك، وتسمح لنا بتخزينه وعرض ما تنشره منه. أنت مسؤول عن حقك في استخدامه وعن دقته، بما في ذلك الأسعار والسعرات ومسببات الحساسية.",
			},
		},
		{
			heading: { en: "What isn’t allowed", ar: "ما لا نسمح به" },
			text: {
				en: "Scams, phishing, spam, malware, impersonation, harassment, hateful, violent or sexual content, other people’s work or trademarks without permission, and anything illegal. Anyone can report a page from its footer, and we may suspend a page that breaks these rules.",
				ar: "الاحتيال والتصيّد والإزعاج والبرمجيات الضارة وانتحال الشخصية والمضايقة، ومحتوى الكراهية أو العنف أو الجنس، واستخدام أعمال الآخرين أو علاماتهم دون إذن، وكل ما يخالف القانون. يمكن لأي شخص الإبلاغ عن صفحة من أسفلها، ولنا إيقاف الصفحة المخالفة.",
			},
		},
		{
			heading: { en: "Subscriptions", ar: "الاشتراكات" },
			text: {
				en: "Paid plans are billed monthly or yearly by the App Store or Google Play, and renew until you cancel there. Refunds follow the store’s policy. When a plan ends, content beyond the free limits is hidden, not deleted.",
				ar: "تُحصَّل قيمة الباقات المدفوعة شهريًا أو سنويًا عبر App Store أو Google Play، وتتجدد إلى أن تلغيها من المتجر. يخضع الاسترداد لسياسة المتجر. وعند انتهاء الباقة يُخفى ما زاد على الحدود المجانية ولا يُحذف.",
			},
		},
		{
			heading: { en: "The service", ar: "الخدمة" },
			text: {
				en: "We work to keep pages available but can’t promise uninterrupted service, and we aren’t responsible for the sites that pages link to. The assistant can be wrong, so check a suggestion before you apply it. Changes to these terms appear on this page. You can leave at any time by deleting your account.",
				ar: "نحرص على إتاحة الصفحات دائمًا، لكننا لا نضمن خدمة بلا انقطاع، ولسنا مسؤولين عن المواقع التي تشير إليها. قد يخطئ المساعد، فراجع اقتراحه قبل تطبيقه. ننشر أي تغيير في الشروط هنا، ويمكنك المغادرة متى شئت بحذف حسابك.",
			},
		},
	],
};
