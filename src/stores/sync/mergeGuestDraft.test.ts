import { createMenuBlock } from "@wijha/domain";
import { createTestContent, createTestMenu, createTestSection } from "@wijha/domain/test";
import { mergeGuestDraft } from "./mergeGuestDraft";

it("fills only the account's empty language slots", () => {
	const accountContent = createTestContent({ page: { bio: { ar: "", en: "Coffee" } } });
	const draft = createTestContent({ page: { bio: { ar: "شاي", en: "Tea" } } });

	expect(mergeGuestDraft(accountContent, draft).page.bio).toEqual({ ar: "شاي", en: "Coffee" });
});

it("keeps the account's theme and avatar", () => {
	const accountContent = createTestContent({ page: { avatarUrl: "memory://avatar/1" } });
	const draft = createTestContent({ page: { avatarUrl: "local:avatar.jpg", themeId: "oud" } });

	expect(mergeGuestDraft(accountContent, draft)).toEqual(accountContent);
});

it("keeps the account's menu block", () => {
	const blocks = [createMenuBlock({ position: 7, label: { ar: "الخدمات", en: "Services" } })];
	const draft = createTestContent(createTestMenu(1));

	expect(mergeGuestDraft(createTestContent({ blocks }), draft).blocks).toEqual(blocks);
});

it("adds nothing when the same draft is merged again", () => {
	const draft = createTestContent(createTestMenu(3));
	const mergedContent = mergeGuestDraft(
		createTestContent({ blocks: [createTestSection()] }),
		draft,
	);

	expect(mergeGuestDraft(mergedContent, draft)).toEqual(mergedContent);
});
