import { hasLocalizedText, type PageContent } from "@wijha/domain";
import { listVisibleBlocks } from "@wijha/page-renderer";

export interface SetupStep {
	name: "name" | "content" | "bio" | "avatar";
	isDone: boolean;
}

/** Returns whether a visitor finds a link or a menu item on the page at `now`. */
export function hasVisitorContent(content: PageContent, now: Date): boolean {
	return listVisibleBlocks(content, now).some(({ type }) => type !== "section");
}

export function listSetupSteps(content: PageContent, now: Date): SetupStep[] {
	const { displayName, bio, avatarUrl } = content.page;
	return [
		{ name: "name", isDone: hasLocalizedText(displayName) },
		{ name: "content", isDone: hasVisitorContent(content, now) },
		{ name: "bio", isDone: hasLocalizedText(bio) },
		{ name: "avatar", isDone: avatarUrl !== null },
	];
}
