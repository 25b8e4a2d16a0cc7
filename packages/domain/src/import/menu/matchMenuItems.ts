import type { MenuItem } from "../../page";
import type { LocalizedText } from "../../text";
import { getComparisonKey } from "../comparisonKey";

interface ItemIdentity {
	id: string | null;
	/** Null for a row that names no category. */
	categoryId: string | null;
	name: LocalizedText;
}

type KeySelector = (identity: ItemIdentity) => (string | null)[];

/** From the most certain match to the least. A key with an empty part matches nothing. */
const KEY_SELECTORS: KeySelector[] = [
	({ id, name }) => [id, name.en + name.ar],
	({ categoryId, name }) => [categoryId, name.en + name.ar],
	({ id, name }) => [id, name.en],
	({ id, name }) => [id, name.ar],
	({ id }) => [id],
	({ categoryId, name }) => [categoryId, name.en],
	({ categoryId, name }) => [categoryId, name.ar],
];
const UNCATEGORIZED_KEY_SELECTORS: KeySelector[] = [
	({ name }) => [name.en],
	({ name }) => [name.ar],
];

/** Returns the item that each row updates, by row index. Each item matches at most one row. */
export function matchMenuItems(
	rows: readonly ItemIdentity[],
	items: readonly MenuItem[],
): Map<number, MenuItem> {
	const matches = new Map<number, MenuItem>();
	const rowIdentities = rows.map(foldName);
	const unmatchedItems = new Map(items.map((item) => [item, foldName(item)]));

	function matchRows(selectKey: KeySelector, isEligible: (row: ItemIdentity) => boolean): void {
		const itemsByKey = new Map<string, MenuItem[]>();
		for (const [item, identity] of unmatchedItems) {
			const key = selectKey(identity).join("\n");
			itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
		}
		for (const [rowIndex, row] of rowIdentities.entries()) {
			const keyParts = selectKey(row);
			if (matches.has(rowIndex) || !isEligible(row) || !keyParts.every(Boolean)) continue;
			const item = itemsByKey.get(keyParts.join("\n"))?.shift();
			if (!item) continue;
			matches.set(rowIndex, item);
			unmatchedItems.delete(item);
		}
	}

	for (const selectKey of KEY_SELECTORS) matchRows(selectKey, () => true);
	for (const selectKey of UNCATEGORIZED_KEY_SELECTORS)
		matchRows(selectKey, (row) => row.categoryId === null);
	return matches;
}

function foldName({ id, categoryId, name }: ItemIdentity): ItemIdentity {
	return { id, categoryId, name: { en: getComparisonKey(name.en), ar: getComparisonKey(name.ar) } };
}
