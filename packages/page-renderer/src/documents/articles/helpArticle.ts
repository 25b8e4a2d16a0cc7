import type { Article } from "./article";

export const HELP_ARTICLE: Article = {
	title: { en: "Help", ar: "المساعدة" },
	summary: { en: "Short answers to common questions.", ar: "إجابات قصيرة عن الأسئلة الشائعة." },
	sections: [
		{
			heading: { en: "How do I publish my page?", ar: "كيف أنشر صفحتي؟" },
			text: {
				en: "Create an account, claim a handle, add your links and tap Publish. After that, every edit goes live as soon as it’s saved. You can unpublish at any time.",
				ar: "أنشئ حسابًا، واحجز اسم رابطك، وأضف روابطك، ثم اضغط «نشر». بعدها يظهر كل تعديل فور حفظه، ويمكنك إلغاء النشر متى شئت.",
			},
		},
		{
			heading: { en: "Do I have to write both languages?", ar: "هل يلزمني الكتابة باللغتين؟" },
			text: {
				en: "No. Wherever one language is empty, visitors see the other one.",
				ar: "لا. إذا تركت إحدى اللغتين فارغة، يرى الزوار نص اللغة الأخرى.",
			},
		},
		{
			heading: { en: "Will my printed QR code keep working?", ar: "هل يبقى رمز QR المطبوع صالحًا؟" },
			text: {
				en: "Yes, as long as your page is published. If you change your handle, the old address leads to the new one.",
				ar: "نعم، ما دامت صفحتك منشورة. وإذا غيّرت اسم رابطك، يحوّل العنوان القديم إلى الجديد.",
			},
		},
		{
			heading: { en: "Why is a link missing from my page?", ar: "لماذا لا يظهر أحد روابطي؟" },
			text: {
				en: "It may be hidden, outside its schedule, waiting for its address, or beyond your plan’s limit. Its row in the editor says which. Nothing is deleted when a plan ends.",
				ar: "قد يكون مخفيًا، أو خارج مدة ظهوره، أو بلا عنوان، أو زائدًا على حد باقتك، وتجد السبب بجانبه في المحرر. لا يُحذف شيء عند انتهاء الباقة.",
			},
		},
		{
			heading: { en: "Can I edit without a connection?", ar: "هل يمكنني التعديل دون اتصال؟" },
			text: {
				en: "Yes. Edits stay on your phone and sync when you’re back online.",
				ar: "نعم. تُحفظ التعديلات في هاتفك وتُزامَن عند عودة الاتصال.",
			},
		},
		{
			heading: { en: "How do I cancel my subscription?", ar: "كيف ألغي اشتراكي؟" },
			text: {
				en: "Cancel it in your App Store or Google Play subscriptions. You keep your plan until the end of the period you paid for.",
				ar: "ألغِه من صفحة الاشتراكات في App Store أو Google Play. تبقى باقتك حتى نهاية المدة المدفوعة.",
			},
		},
	],
};
