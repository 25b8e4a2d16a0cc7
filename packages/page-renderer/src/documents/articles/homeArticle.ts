import type { Article } from "./article";

export const HOME_ARTICLE: Article = {
	title: { en: "One page for all your links", ar: "صفحة واحدة لكل روابطك" },
	summary: {
		en: "Build it on your phone with the Wijha app, in Arabic and English. It’s free to start.",
		ar: "أنشئها من هاتفك بتطبيق وِجهة، بالعربية والإنجليزية. والبداية مجانية.",
	},
	sections: [
		{
			iconName: "language",
			heading: { en: "Two languages, one address", ar: "لغتان وعنوان واحد" },
			text: {
				en: "Each visitor sees their own language, with its direction and a typeface to match.",
				ar: "يرى كل زائر الصفحة بلغته، باتجاهها الصحيح وبخط يناسبها.",
			},
		},
		{
			iconName: "menu",
			heading: { en: "Your menu or services", ar: "قائمتك أو خدماتك" },
			text: {
				en: "Photos, prices, calories and opening hours, updated the moment you change them.",
				ar: "صور وأسعار وسعرات وساعات عمل، تتحدّث لحظة تعديلها.",
			},
		},
		{
			iconName: "qrCode",
			heading: { en: "A QR code ready to print", ar: "رمز QR جاهز للطباعة" },
			text: {
				en: "Put it on a table, a window or a story. It keeps working when your page changes.",
				ar: "ضعه على الطاولة أو الواجهة أو في القصة، ويبقى يعمل مهما تغيّرت صفحتك.",
			},
		},
		{
			iconName: "chart",
			heading: { en: "See what works", ar: "اعرف ما ينجح" },
			text: {
				en: "Views, clicks and top links, without cookies and without identifying your visitors.",
				ar: "المشاهدات والنقرات وأفضل الروابط، بلا ملفات تعريف ارتباط وبلا تحديد لهوية زوارك.",
			},
		},
	],
};
