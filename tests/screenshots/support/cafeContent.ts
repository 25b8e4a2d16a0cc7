import type { PageContent } from "@wijha/domain";
import { DALLAH_CONTENT } from "../../../dev/seed/pages/dallah";
import { seedStatistics } from "../../../dev/seed/seedStatistics";
import { createOwner, createUniqueHandle, dependencies } from "../../e2e/support/backend";

/** The seeded cafe without its photos, which only the seed script uploads. */
export const CAFE_CONTENT: PageContent = {
	...DALLAH_CONTENT,
	menuItems: DALLAH_CONTENT.menuItems.map((item) => ({ ...item, photoUrl: null })),
};

export async function createCafeWithStatistics() {
	const owner = await createOwner({
		plan: "pro",
		content: CAFE_CONTENT,
		handle: createUniqueHandle(),
	});
	await seedStatistics(dependencies, owner.uid, CAFE_CONTENT);
	return owner;
}
