const PLACEHOLDER_PATTERN = /\[(?:PHONE|EMAIL)_\d+\]/g;
// \p{Cf} covers the invisible direction marks that pasted text carries, and %40 is "@" inside a URL.
const EMAIL_PATTERN =
	/[\p{L}\p{N}_+-][\p{L}\p{N}\p{Cf}._%+'-]{0,63}(?:@|%40)[\p{L}\p{N}\p{Cf}-]+(?:\.[\p{L}\p{N}-]+)+/u;
// Seven or more digits of any script, with the separators that people put between them, within one line.
const PHONE_PATTERN = /\(?\+?\p{Nd}(?:[\p{Zs}\p{Pd}\p{Cf}()./٫]{0,4}\p{Nd}){6,}/u;
// Text that already looks like a placeholder is masked too, so that it is restored as it was written.
const CONTACT_PATTERN = new RegExp(
	[PLACEHOLDER_PATTERN, EMAIL_PATTERN, PHONE_PATTERN].map(({ source }) => source).join("|"),
	"gu",
);

interface ContactMask {
	/** Replaces each phone number and email address with a placeholder such as [PHONE_1]. */
	maskText(text: string): string;
	/** Reverses maskText. Throws for a placeholder that this mask did not create. */
	restoreText(text: string): string;
}

export function createContactMask(): ContactMask {
	const placeholdersByContact = new Map<string, string>();
	const contactsByPlaceholder = new Map<string, string>();

	function getPlaceholder(contact: string): string {
		const kind = EMAIL_PATTERN.test(contact) ? "EMAIL" : "PHONE";
		const placeholder =
			placeholdersByContact.get(contact) ?? `[${kind}_${placeholdersByContact.size + 1}]`;
		placeholdersByContact.set(contact, placeholder);
		contactsByPlaceholder.set(placeholder, contact);
		return placeholder;
	}

	function getContact(placeholder: string): string {
		const contact = contactsByPlaceholder.get(placeholder);
		if (contact === undefined) throw new Error(`Placeholder ${placeholder} was not in the input`);
		return contact;
	}

	return {
		maskText: (text) => text.replace(CONTACT_PATTERN, getPlaceholder),
		restoreText: (text) => text.replace(PLACEHOLDER_PATTERN, getContact),
	};
}

export function findContacts(text: string): string[] {
	return text.match(CONTACT_PATTERN) ?? [];
}
