import {
	applyPlanLimits,
	getEffectivePlan,
	type PageContent,
	type PageFields,
	type Plan,
	pageFieldsSchema,
	parseHandle,
	resolveTimeZone,
	userSchema,
} from "@wijha/domain";
import { withTimeout } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { LRUCache } from "lru-cache";
import type { Dependencies } from "../dependencies";
import { readPageContent } from "../lib/pageContent";
import { getHandleRef, getPageRef, getUserRef } from "../lib/references";

const LOOKUP_TTL_MS = 1000;
const MAX_LOOKUP_COUNT = 5000;
const MAX_CONTENT_CACHE_BYTES = 48_000_000;
/** The Firestore client retries an unreachable server for a minute or more; a visitor gets a 503 instead. */
export const READ_TIMEOUT_MS = 4000;
const CONTENT_TIMEOUT_MS = 15_000;

export interface PublishedPage {
	id: string;
	/** The current handle, which differs from the requested one after a rename. */
	handle: string;
	/** A time zone that the runtime knows. */
	timeZone: string;
	plan: Plan;
	/** Changes whenever the page document or the effective plan does. */
	version: string;
	/** The valid documents that the plan allows, including hidden and scheduled ones. */
	content: PageContent;
}

export interface PublishedPages {
	/** Returns undefined for a malformed or unknown handle and for a draft, suspended or deleted page. */
	findByHandle(handle: string): Promise<PublishedPage | undefined>;
}

type PageRecord = Omit<PublishedPage, "content"> & { fields: PageFields };

/** Creates the lookup of one instance. It reads a handle at most once a second, and content once per version. */
export function createPublishedPages(dependencies: Dependencies): PublishedPages {
	const lookupCache = new LRUCache<string, { record: PageRecord | undefined }>({
		max: MAX_LOOKUP_COUNT,
		ttl: LOOKUP_TTL_MS,
		ttlResolution: 0,
		perf: { now: () => dependencies.getCurrentTime().getTime() },
		ignoreFetchAbort: true,
		fetchMethod: async (handle) => ({
			record: await withTimeout(() => readPageRecord(dependencies, handle), READ_TIMEOUT_MS),
		}),
	});
	const pageCache = new LRUCache<string, PublishedPage, PageRecord>({
		maxSize: MAX_CONTENT_CACHE_BYTES,
		sizeCalculation: (page) => Buffer.byteLength(JSON.stringify(page), "utf16le"),
		ignoreFetchAbort: true,
		fetchMethod: (_version, _stalePage, { context }) =>
			withTimeout(() => readPublishedPage(dependencies.firestore, context), CONTENT_TIMEOUT_MS),
	});

	return {
		async findByHandle(input) {
			const handle = parseHandle(input);
			if (!handle.ok) return undefined;
			// functions-framework's async hooks make each promise costly, so a cache hit uses the synchronous `get`.
			const { record } =
				lookupCache.get(handle.value) ?? (await lookupCache.forceFetch(handle.value));
			if (!record) return undefined;
			return (
				pageCache.get(record.version) ?? pageCache.forceFetch(record.version, { context: record })
			);
		},
	};
}

async function readPageRecord(
	{ firestore, getCurrentTime }: Dependencies,
	handle: string,
): Promise<PageRecord | undefined> {
	const pageId: string | null | undefined = (await getHandleRef(firestore, handle).get()).get(
		"ownerId",
	);
	if (!pageId) return undefined;
	const [pageSnapshot, userSnapshot] = await firestore.getAll(
		getPageRef(firestore, pageId),
		getUserRef(firestore, pageId),
	);
	if (pageSnapshot?.get("status") !== "published" || pageSnapshot.get("isDeleting"))
		return undefined;

	const fields = pageFieldsSchema.safeParse(pageSnapshot.data());
	if (!fields.success) {
		warn(`pages/${pageId} does not match pageFieldsSchema`, fields.error.issues);
		return undefined;
	}
	const user = userSchema.safeParse(userSnapshot?.data());
	const plan = user.success ? getEffectivePlan(user.data, getCurrentTime()) : "free";
	return {
		id: pageId,
		handle: pageSnapshot.get("handle"),
		timeZone: resolveTimeZone(fields.data.timeZone),
		plan,
		version: `${pageId}:${pageSnapshot.updateTime?.valueOf()}:${plan}`,
		fields: fields.data,
	};
}

async function readPublishedPage(
	firestore: Firestore,
	{ fields, ...page }: PageRecord,
): Promise<PublishedPage> {
	const content = await readPageContent(firestore, page.id, fields);
	return { ...page, content: applyPlanLimits(content, page.plan) };
}
