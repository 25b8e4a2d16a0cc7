import type { Article } from "./article";

export const DELETE_ACCOUNT_ARTICLE: Article = {
	title: { en: "Delete your account", ar: "حذف حسابك" },
	summary: {
		en: "You can delete your Wijha account at any time. It can’t be undone.",
		ar: "يمكنك حذف حسابك في وِجهة متى شئت، ولا يمكن التراجع عن ذلك.",
	},
	sections: [
		{
			heading: { en: "In the app", ar: "من التطبيق" },
			text: {
				en: "Open Settings, tap Delete account and confirm. You may be asked to sign in again.",
				ar: "افتح الإعدادات، واضغط «حذف الحساب»، ثم أكّد. قد نطلب منك تسجيل الدخول مجددًا.",
			},
		},
		{
			heading: { en: "Without the app", ar: "من دون التطبيق" },
			text: {
				en: "Write to the address below from your account’s email address and ask us to delete it.",
				ar: "راسلنا على العنوان أدناه من البريد المسجّل في حسابك واطلب حذفه.",
			},
		},
		{
			heading: { en: "What is deleted", ar: "ما الذي يُحذف" },
			text: {
				en: "Your page, links, menu, images, statistics, assistant chat and sign-in details. Your QR code stops working. Your handle is held for 30 days, and then anyone can claim it.",
				ar: "صفحتك وروابطك وقائمتك وصورك وإحصاءاتك ومحادثة المساعد وبيانات الدخول. يتوقف رمز QR عن العمل، ويبقى اسم رابطك محجوزًا 30 يومًا ثم يصبح متاحًا للجميع.",
			},
		},
		{
			heading: { en: "Cancel your subscription too", ar: "ألغِ اشتراكك أيضًا" },
			text: {
				en: "Deleting your account doesn’t stop store billing. Cancel it in your App Store or Google Play subscriptions.",
				ar: "حذف الحساب لا يوقف فوترة المتجر. ألغِ الاشتراك من App Store أو Google Play.",
			},
		},
	],
};
