import {
	type ContentCollection,
	type ContentDocuments,
	MAX_DOCUMENT_COUNTS,
	type PageContent,
	type PageFields,
	parseContentDocuments,
} from "@wijha/domain";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { getPageRef } from "./references";

/** Reads the content documents of the page pageId, before plan limits. */
export async function readPageContent(
	firestore: Firestore,
	pageId: string,
	page: PageFields,
): Promise<PageContent> {
	const pageRef = getPageRef(firestore, pageId);
	const [blocks, menuCategories, menuItems] = await Promise.all([
		readCollection(pageRef, "blocks"),
		readCollection(pageRef, "menuCategories"),
		readCollection(pageRef, "menuItems"),
	]);
	return { page, blocks, menuCategories, menuItems };
}

async function readCollection<Collection extends ContentCollection>(
	pageRef: DocumentReference,
	collection: Collection,
): Promise<ContentDocuments[Collection][]> {
	const { docs } = await pageRef
		.collection(collection)
		.orderBy("position")
		.limit(MAX_DOCUMENT_COUNTS[collection])
		.get();
	return parseContentDocuments(
		collection,
		docs.map((document) => document.data()),
	);
}
