import {
	type AssistantAction,
	findMissingTexts,
	type LocalizedText,
	type MissingText,
	type ModelError,
	type PageContent,
	type Result,
} from "@wijha/domain";
import { omit, range, uniqBy } from "es-toolkit";
import type { Dependencies } from "../dependencies";
import { chunkByBytes } from "./chunkByBytes";
import { runModelTask } from "./modelTask";
import { TRANSLATION_TASK, type TranslationInput } from "./translationTask";

/** The reply to a batch of this size fits the adapter's token limit in either language. */
const MAX_BATCH_BYTES = 5000;
const MAX_CONCURRENT_BATCHES = 8;
/** No batch starts after this time, so the last one ends within MAX_ASSISTANT_REQUEST_SECONDS. */
const BATCH_START_DEADLINE_MS = 180_000;

export type ModelDependencies = Pick<Dependencies, "assistantModel" | "getCurrentTime">;

interface BatchResults {
	targetTextsById: Map<number, string>;
	lastError?: ModelError;
}

/** Translates every empty slot of `content`. When only some batches succeed, the action has their translations. */
export async function translateMissingTexts(
	dependencies: ModelDependencies,
	content: PageContent,
): Promise<Result<AssistantAction, ModelError>> {
	const missingTexts = findMissingTexts(content);
	// A repeated text, such as the size "Large", is translated once and so reads the same everywhere.
	const texts = uniqBy(missingTexts, getTextKey).map((text, id) => ({
		id,
		...omit(text, ["path"]),
	}));
	const { targetTextsById, lastError } = await translateInBatches(
		dependencies,
		content.page.displayName,
		texts,
	);

	const targetTextsByKey = new Map(
		texts.map((text) => [getTextKey(text), targetTextsById.get(text.id)]),
	);
	const translations = missingTexts.flatMap((text) => {
		const targetText = targetTextsByKey.get(getTextKey(text));
		return targetText && targetText.length <= text.maxLength
			? [{ ...omit(text, ["maxLength"]), targetText }]
			: [];
	});
	const untranslatedCount = missingTexts.length - translations.length;
	if (translations.length === 0 && untranslatedCount > 0)
		return { ok: false, error: lastError ?? "invalidReply" };
	return {
		ok: true,
		value: { type: "translateMissingText", payload: { translations, untranslatedCount } },
	};
}

async function translateInBatches(
	{ assistantModel, getCurrentTime }: ModelDependencies,
	businessName: LocalizedText,
	texts: TranslationInput["texts"],
): Promise<BatchResults> {
	const deadlineMs = getCurrentTime().getTime() + BATCH_START_DEADLINE_MS;
	const batchIterator = chunkByBytes(texts, MAX_BATCH_BYTES).values();
	const results: BatchResults = { targetTextsById: new Map() };

	// The workers share batchIterator. One that meets a failing endpoint stops, which lowers the concurrency.
	async function runWorker(): Promise<void> {
		for (const batch of batchIterator) {
			if (getCurrentTime().getTime() > deadlineMs) return;
			const input: TranslationInput = { businessName, texts: batch };
			const reply = await runModelTask(assistantModel, TRANSLATION_TASK, input);
			if (reply.ok) {
				const requestedTranslations = reply.value.translations.filter(({ id }) =>
					batch.some((text) => text.id === id),
				);
				for (const { id, text } of requestedTranslations) results.targetTextsById.set(id, text);
			} else {
				results.lastError = reply.error;
				if (reply.error !== "invalidReply") return;
			}
		}
	}

	await Promise.all(range(MAX_CONCURRENT_BATCHES).map(runWorker));
	return results;
}

function getTextKey({ targetLanguage, maxLength, sourceText }: Omit<MissingText, "path">): string {
	return `${targetLanguage}:${maxLength}:${sourceText}`;
}
