// Hermes has no Intl.PluralRules, without which Arabic gets a single plural form.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { ar } from "./locales/ar";
import { en } from "./locales/en";

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "translation";
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
	resources: { en: { translation: en }, ar: { translation: ar } },
	lng: "en",
	initAsync: false,
	// Strings are rendered by React Native, never as HTML.
	interpolation: { escapeValue: false },
});
