import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
	createMenuBlock,
	LINK_DISPLAY_STYLES,
	LINK_KINDS,
	MAX_CALORIES,
	MAX_LENGTHS,
	MAX_PRICE_OPTIONS,
} from "@wijha/domain";
import {
	createTestCategory,
	createTestItem,
	createTestLink,
	createTestSection,
} from "@wijha/domain/test";
import { omit, range } from "es-toolkit";
import {
	collection,
	collectionGroup,
	deleteDoc,
	doc,
	getDocs,
	setDoc,
	writeBatch,
} from "firebase/firestore";
import { createText, createUrl, LARGEST_ITEM, LARGEST_LINK } from "./largestDocuments";
import {
	getDatabase,
	NON_OWNERS,
	OWNER_ID,
	PAGE_PATH,
	seedAccount,
	seedDocuments,
	writeContent,
} from "./rulesEnvironment";

describe.each([
	["blocks", createTestLink()],
	["menuCategories", createTestCategory()],
	["menuItems", createTestItem()],
])("%s access", (collectionName, document) => {
	const collectionPath = `${PAGE_PATH}/${collectionName}`;
	const relativePath = `${collectionName}/${document.id}`;
	const storedDocument = { ...document, pageId: OWNER_ID };

	beforeAll(() => seedDocuments({ [`${PAGE_PATH}/${relativePath}`]: storedDocument }));
	beforeEach(() => seedAccount());

	it("allows the owner to list", () =>
		assertSucceeds(getDocs(collection(getDatabase(), collectionPath))));

	it("allows the owner to create", () =>
		assertSucceeds(writeContent(`${collectionName}/new`, { ...document, id: "new" })));

	it("allows the owner to update", () =>
		assertSucceeds(writeContent(relativePath, { ...document, position: -1 })));

	it("allows the owner to delete", async () => {
		await seedDocuments({ [`${collectionPath}/old`]: storedDocument });

		await assertSucceeds(writeContent(`${collectionName}/old`, null));
	});

	it.each(NON_OWNERS)("denies a read by %s", (client) =>
		assertFails(getDocs(collection(getDatabase(client), collectionPath))),
	);

	it.each(NON_OWNERS)("denies a write by %s", (client) =>
		assertFails(writeContent(relativePath, document, client)),
	);

	it.each(NON_OWNERS)("denies deletion by %s", (client) =>
		assertFails(writeContent(relativePath, null, client)),
	);

	it("denies a query across all pages", () =>
		assertFails(getDocs(collectionGroup(getDatabase(), collectionName))));

	it("denies a write without the page's next revision", () =>
		assertFails(setDoc(doc(getDatabase(), PAGE_PATH, relativePath), storedDocument)));

	it("denies deletion without the page's next revision", () =>
		assertFails(deleteDoc(doc(getDatabase(), PAGE_PATH, relativePath))));

	it("denies a write while the account is being deleted", async () => {
		await seedAccount({ page: { isDeleting: true } });

		await assertFails(writeContent(relativePath, document));
	});

	it("denies a write that also recreates the page of a deleted account", async () => {
		await seedDocuments({ [PAGE_PATH]: null });
		const database = getDatabase();
		const batch = writeBatch(database)
			.set(doc(database, PAGE_PATH), { revision: 1, isDeleting: false })
			.set(doc(database, PAGE_PATH, relativePath), storedDocument);

		await assertFails(batch.commit());
	});

	it("denies a document id with a space", () =>
		assertFails(writeContent(`${collectionName}/a b`, { ...document, id: "a b" })));

	it.each([{ id: "different" }, { pageId: "other" }, { position: 1.5 }, { unknownKey: 1 }])(
		"denies %j",
		(fields) => assertFails(writeContent(relativePath, { ...document, ...fields })),
	);
});

describe("block fields", () => {
	const link = createTestLink();

	beforeAll(() => seedAccount());

	it.each([
		["the largest valid link", LARGEST_LINK],
		["a link without a target", createTestLink({ target: null })],
		["a section", createTestSection()],
		["the menu block", createMenuBlock({ position: 1 })],
	])("allows %s", (_description, block) =>
		assertSucceeds(writeContent(`blocks/${block.id}`, block)),
	);

	it.each([
		...LINK_KINDS.map((linkKind) => ({ linkKind })),
		...LINK_DISPLAY_STYLES.map((displayStyle) => ({ displayStyle })),
	])("allows a link with %j", (fields) =>
		assertSucceeds(writeContent(`blocks/${link.id}`, { ...link, ...fields })),
	);

	it.each([
		["an unknown type", { ...createTestSection(), type: "video" }],
		["a second menu block", { ...createMenuBlock({ position: 1 }), id: "menu-2" }],
		["a section with a target", { ...createTestSection(), target: link.target }],
		["a missing field", omit(link, ["target"])],
		["an unknown key in place of a field", { ...omit(link, ["endsAtMs"]), unknownKey: 1 }],
		["a string as hidden", { ...link, hidden: "false" }],
		["an oversized label", { ...link, label: createText(MAX_LENGTHS.label + 1) }],
		["an unknown linkKind", { ...link, linkKind: "myspace" }],
		["an oversized target", { ...link, target: createUrl(MAX_LENGTHS.url + 1) }],
		["an unknown displayStyle", { ...link, displayStyle: "banner" }],
		[
			"an oversized whatsappMessage",
			{ ...link, whatsappMessage: createText(MAX_LENGTHS.whatsappMessage + 1) },
		],
		["a negative startsAtMs", { ...link, startsAtMs: -1 }],
		["a string as endsAtMs", { ...link, endsAtMs: "2027-01-01" }],
	])("denies %s", (_description, block) => assertFails(writeContent(`blocks/${block.id}`, block)));
});

describe("menu category fields", () => {
	const writeCategory = (nameLength: number) =>
		writeContent("menuCategories/category-1", createTestCategory({ name: createText(nameLength) }));

	beforeAll(() => seedAccount());

	it("allows a name of the maximum length", () =>
		assertSucceeds(writeCategory(MAX_LENGTHS.menuName)));

	it("denies an oversized name", () => assertFails(writeCategory(MAX_LENGTHS.menuName + 1)));
});

describe("menu item fields", () => {
	const option = { name: createText(1), price: "9.00" };
	const writeItem = (fields: object) =>
		writeContent("menuItems/item-1", { ...createTestItem(), ...fields });

	beforeAll(() => seedAccount());

	it("allows the largest valid item", () => assertSucceeds(writeItem(LARGEST_ITEM)));

	it("allows an item without a price", () => assertSucceeds(writeItem({ price: null })));

	it.each([
		["a path as categoryId", { categoryId: "a/b" }],
		["an oversized name", { name: createText(MAX_LENGTHS.menuName + 1) }],
		["an oversized description", { description: createText(MAX_LENGTHS.menuDescription + 1) }],
		["a number as price", { price: 12 }],
		["a negative price", { price: "-1.00" }],
		["a price with 4 decimals", { price: "1.0000" }],
		["a map as priceOptions", { priceOptions: {} }],
		["too many price options", { priceOptions: Array(MAX_PRICE_OPTIONS + 1).fill(option) }],
		["an unknown key in a price option", { priceOptions: [{ ...option, unknownKey: 1 }] }],
		[
			"an oversized price option name",
			{ priceOptions: [{ ...option, name: createText(MAX_LENGTHS.priceOptionName + 1) }] },
		],
		["a lowercase currency", { currency: "sar" }],
		["a local photoUrl", { photoUrl: "local:photo.jpg" }],
		["null as hidden", { hidden: null }],
		["a number as soldOut", { soldOut: 1 }],
		["negative calories", { calories: -1 }],
		["too many calories", { calories: MAX_CALORIES + 1 }],
		["an unknown allergen", { allergens: ["pollen"] }],
		["15 allergens", { allergens: Array(15).fill("milk") }],
	])("denies %s", (_description, fields) => assertFails(writeItem(fields)));

	it.each(range(MAX_PRICE_OPTIONS))("denies an invalid price option at index %i", (index) =>
		assertFails(
			writeItem({ priceOptions: [...Array(index).fill(option), { ...option, price: "9" }] }),
		),
	);
});
