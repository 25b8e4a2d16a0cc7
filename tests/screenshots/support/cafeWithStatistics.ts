import type { PageContent } from "@wijha/domain";
import { createTestMenu } from "@wijha/domain/test";
import { DALLAH_CONTENT } from "../../../dev/seed/pages/dallah";
import { seedStatistics } from "../../../dev/seed/seedStatistics";
import { createOwner, createUniqueHandle, dependencies } from "../../e2e/support/backend";

/** The seed's cafe with a one-item menu, which needs no picture uploads. */
export const CAFE_CONTENT: PageContent = {
	...createTestMenu(1),
	page: DALLAH_CONTENT.page,
	blocks: DALLAH_CONTENT.blocks,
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
