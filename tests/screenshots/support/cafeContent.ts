import type { PageContent } from "@wijha/domain";
import { DALLAH_CONTENT } from "../../../dev/seed/pages/dallah";

/** The seeded cafe without its photos, which only the seed script uploads. */
export const CAFE_CONTENT: PageContent = {
	...DALLAH_CONTENT,
	menuItems: DALLAH_CONTENT.menuItems.map((item) => ({ ...item, photoUrl: null })),
};
