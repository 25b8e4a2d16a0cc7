import {
	createLinkBlock,
	createMenuItem,
	type LinkBlock,
	type LinkKind,
	type LocalizedText,
	type MenuItem,
	type PageContent,
	renumberDocuments,
} from "@wijha/domain";
import { kebabCase } from "es-toolkit";

/** A page in which avatarUrl and each photoUrl hold SVG markup, which seeding uploads and replaces with a media URL. */
export type SeedContent = PageContent;

export interface SeedCategory {
	name: LocalizedText;
	items: (Pick<MenuItem, "name"> & Partial<MenuItem>)[];
}

/** The caller assigns positions with renumberDocuments. */
export function createSeedLink(
	id: string,
	linkKind: LinkKind,
	target: string,
	fields: Partial<LinkBlock>,
): LinkBlock {
	return createLinkBlock({ id, position: 0, linkKind, target, ...fields });
}

export function createIconLink(linkKind: LinkKind, target: string): LinkBlock {
	return createSeedLink(linkKind, linkKind, target, { displayStyle: "icon" });
}

export function createSeedMenu(
	categories: readonly SeedCategory[],
	currency: string,
): Pick<SeedContent, "menuCategories" | "menuItems"> {
	return {
		menuCategories: renumberDocuments(
			categories.map(({ name }) => ({ id: kebabCase(name.en), position: 0, name })),
		),
		menuItems: renumberDocuments(
			categories.flatMap(({ name, items }) =>
				items.map((item) =>
					createMenuItem({
						id: kebabCase(item.name.en),
						categoryId: kebabCase(name.en),
						position: 0,
						currency,
						...item,
					}),
				),
			),
		),
	};
}
