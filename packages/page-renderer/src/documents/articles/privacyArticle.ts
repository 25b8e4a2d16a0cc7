import type { Article } from "./article";

export const PRIVACY_ARTICLE: Article = {
	title: { en: "Privacy policy", ar: "سياسة الخصوصية" },
	summary: {
		en: "We keep what your page needs and little else. We show no ads and sell no data.",
		ar: "نحتفظ بما تحتاجه صفحتك فحسب. لا نعرض إعلانات ولا نبيع البيانات.",
	},
	sections: [
		{
			heading: { en: "If you own a page", ar: "إذا كنت صاحب صفحة" },
			text: {
				en: "We store your email address, your page and its images, your plan and its store transaction reference, and your assistant chat. What you publish is public, and anyone who has an image’s address can open it, even while your page is unpublished. Location data is removed from your photos. A guest’s draft is stored only on the phone. We never see your card details.",
				ar: "نخزّن بريدك الإلكتروني، وصفحتك وصورها، وباقتك ومرجع شرائها من المتجر، ومحادثتك مع المساعد. ما تنشره متاح للجميع، ومن يملك رابط صورة يمكنه فتحها حتى لو لم تكن صفحتك منشورة. نزيل بيانات الموقع من صورك. تُخزَّن مسودة الضيف في هاتفه فقط. ولا نطّلع على بيانات بطاقتك.",
			},
		},
		{
			heading: { en: "If you visit a page", ar: "إذا كنت زائرًا" },
			text: {
				en: "We count views and taps, with the time, the language and the site or QR code you came from. These records hold no IP address or device details, and nothing links one to another. After 30 days only daily totals remain. Pages set no cookies. Your browser keeps a random number for each page and reuses it for 30 minutes, so that a reload isn’t counted twice. If you report a page, we keep what you wrote for up to 180 days, with nothing else about you.",
				ar: "نحصي المشاهدات والنقرات مع وقتها ولغتها والموقع أو رمز QR الذي جئت منه. لا تتضمن هذه السجلات عنوان IP ولا بيانات جهازك، ولا شيء يربط بينها. وبعد 30 يومًا لا يبقى منها إلا المجاميع اليومية. لا تستخدم الصفحات ملفات تعريف الارتباط. يحفظ متصفحك رقمًا عشوائيًا لكل صفحة ويعيد استخدامه 30 دقيقة حتى لا تُحسب الزيارة مرتين. وإذا أبلغت عن صفحة، نحتفظ بما كتبته مدة أقصاها 180 يومًا دون أي بيانات أخرى عنك.",
			},
		},
		{
			heading: { en: "The assistant", ar: "المساعد" },
			text: {
				en: "When you use it, your messages and your page’s content are sent to an AI model provider to prepare suggestions. Phone numbers and email addresses are masked first. We don’t store a guest’s messages, only a count of uses under a random id, for a year.",
				ar: "عند استخدامه تُرسَل رسائلك ومحتوى صفحتك إلى مزوّد نموذج ذكاء اصطناعي لإعداد الاقتراحات، بعد إخفاء أرقام الهواتف وعناوين البريد. لا نخزّن رسائل الضيف، بل عدد مرات استخدامه فقط، بمعرّف عشوائي ولمدة سنة.",
			},
		},
		{
			heading: { en: "Running the service", ar: "تشغيل الخدمة" },
			text: {
				en: "Wijha runs on Google Firebase, whose server logs hold IP addresses for a limited time. We also use your IP address to limit repeated requests. A mail provider delivers sign-in codes. If the app fails, it sends us a technical error report.",
				ar: "تعمل وِجهة على Google Firebase، وتحتفظ سجلات خوادمها بعناوين IP مدة محدودة. ونستخدم عنوان IP أيضًا للحد من الطلبات المتكررة. يوصل مزوّد بريد رموز الدخول. وإذا تعطّل التطبيق أرسل إلينا تقريرًا تقنيًا بالخطأ.",
			},
		},
		{
			heading: { en: "Your choices", ar: "خياراتك" },
			text: {
				en: "In the app’s Settings you can export your data or delete your account. We keep your page and its statistics until you delete it.",
				ar: "يمكنك من إعدادات التطبيق تصدير بياناتك أو حذف حسابك. نحتفظ بصفحتك وإحصاءاتها إلى أن تحذفه.",
			},
		},
	],
};
