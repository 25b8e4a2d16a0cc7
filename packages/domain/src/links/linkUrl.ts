import type { LinkKind } from "./linkKinds";
import { encodeUrlText } from "./urlEncoding";

/** Whether a stored `target` has the form that `kind` requires, and so is safe to pass to buildLinkUrl. */
export function isWellFormedTarget(kind: LinkKind, target: string): boolean {
	if (isPhoneLinkKind(kind)) return /^\+\d{5,17}$/.test(target);
	if (kind === "email") return /^[\w.'+-]+@[\w.-]+$/.test(target);
	return /^https?:\/\/\S+$/.test(target) && URL.canParse(target);
}

export function isPhoneLinkKind(kind: LinkKind): boolean {
	return kind === "phone" || kind === "whatsapp";
}

/** Returns the `href` of a link. */
export function buildLinkUrl(kind: LinkKind, target: string, whatsappMessage = ""): string {
	switch (kind) {
		case "phone":
			return `tel:${target}`;
		case "email":
			return `mailto:${target}`;
		case "whatsapp": {
			const chatUrl = `https://wa.me/${target.replace("+", "")}`;
			return whatsappMessage === "" ? chatUrl : `${chatUrl}?text=${encodeUrlText(whatsappMessage)}`;
		}
		default:
			return target;
	}
}
