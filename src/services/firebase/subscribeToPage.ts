import {
	CONTENT_COLLECTIONS,
	type ContentCollection,
	type ContentDocuments,
	type PageContent,
	type Publication,
	pageFieldsSchema,
	parseContentDocuments,
	publicationSchema,
	sortByPosition,
} from "@wijha/domain";
import {
	collection,
	type DocumentChange,
	type DocumentSnapshot,
	doc,
	type Firestore,
	onSnapshot,
	onSnapshotsInSync,
	type SnapshotMetadata,
	type Unsubscribe,
} from "firebase/firestore";
import { type PageVersion, pageVersionSchema } from "./pageVersionSchema";

export interface PageSnapshot extends PageVersion {
	content: PageContent;
	publication: Publication;
}

type Collections = { [Name in ContentCollection]: ContentDocuments[Name][] };

// Without metadata changes, a listener is not told when the server confirms a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Combines the listeners of the page document and its content collections into consistent snapshots. */
export function subscribeToPage(
	firestore: Firestore,
	uid: string,
	onPage: (snapshot: PageSnapshot) => void,
	onError: (error: unknown) => void,
): Unsubscribe {
	const pageRef = doc(firestore, "pages", uid);
	const collections: Collections = { blocks: [], menuCategories: [], menuItems: [] };
	// A result from the cache can be empty or partial.
	const unconfirmedSources = new Set<string>(["page", ...CONTENT_COLLECTIONS]);
	let pageDocument: DocumentSnapshot | undefined;
	let hasChanged = false;

	function recordChange(source: string, { fromCache }: SnapshotMetadata): void {
		if (fromCache) unconfirmedSources.add(source);
		else unconfirmedSources.delete(source);
		hasChanged = true;
	}

	function handlePageDocument(snapshot: DocumentSnapshot): void {
		pageDocument = snapshot;
		recordChange("page", snapshot.metadata);
	}

	function subscribeToCollection(name: ContentCollection): Unsubscribe {
		return onSnapshot(
			collection(pageRef, name),
			LISTEN_OPTIONS,
			(snapshot) => {
				applyDocumentChanges(collections, name, snapshot.docChanges());
				recordChange(name, snapshot.metadata);
			},
			onError,
		);
	}

	function emitSnapshot(): void {
		if (!hasChanged || unconfirmedSources.size > 0 || !pageDocument?.exists()) return;
		hasChanged = false;
		try {
			onPage(parsePageSnapshot(pageDocument.data(), collections));
		} catch (error) {
			onError(error);
		}
	}

	const subscriptions = [
		onSnapshot(pageRef, LISTEN_OPTIONS, handlePageDocument, onError),
		...CONTENT_COLLECTIONS.map(subscribeToCollection),
		// Fires after every listener that one commit affects, so no snapshot has half of a batch.
		onSnapshotsInSync(firestore, emitSnapshot),
	];
	return () => {
		for (const unsubscribe of subscriptions) unsubscribe();
	};
}

/** Parses only the changed documents. The others keep their identity. */
function applyDocumentChanges<Name extends ContentCollection>(
	collections: { [Key in Name]: ContentDocuments[Key][] },
	name: Name,
	changes: readonly DocumentChange[],
): void {
	const changedIds = new Set(changes.map((change) => change.doc.id));
	const storedDocuments = changes
		.filter(({ type }) => type !== "removed")
		.map((change) => change.doc.data());
	collections[name] = sortByPosition([
		...collections[name].filter(({ id }) => !changedIds.has(id)),
		...parseContentDocuments(name, storedDocuments),
	]);
}

function parsePageSnapshot(pageData: unknown, collections: Collections): PageSnapshot {
	return {
		...pageVersionSchema.parse(pageData),
		publication: publicationSchema.parse(pageData),
		content: { page: pageFieldsSchema.parse(pageData), ...collections },
	};
}
