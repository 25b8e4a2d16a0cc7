import type { ModelError, Result } from "@wijha/domain";
import { warn } from "firebase-functions/logger";
import * as z from "zod";
import type { AssistantModel, ModelRequest } from "./assistantModel";

const DEFAULT_TIMEOUT_MS = 45_000;
const MAX_REPLY_TOKENS = 4096;

interface ChatCompletionsOptions {
	/** The full endpoint URL, which usually ends in /v1/chat/completions. */
	url: string;
	model: string;
	apiKey: string;
	timeoutMs?: number;
}

const completionSchema = z.object({
	choices: z.array(
		z.object({
			finish_reason: z.string().nullish(),
			message: z.object({ content: z.string().nullish() }),
		}),
	),
});

export function createChatCompletionsModel(options: ChatCompletionsOptions): AssistantModel {
	return {
		async createCompletion(request) {
			try {
				return await readCompletion(await sendRequest(options, request));
			} catch (error) {
				// A message can quote the response body, so only the name is logged.
				const { name } = z.object({ name: z.string() }).parse(error);
				warn(`The chat-completions request failed with ${name}`);
				return { ok: false, error: name === "TimeoutError" ? "modelTimeout" : "modelUnavailable" };
			}
		},
	};
}

function sendRequest(
	{ url, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: ChatCompletionsOptions,
	{ instructions, input, replyFormat }: ModelRequest,
): Promise<Response> {
	return fetch(url, {
		method: "POST",
		headers: { Authorization: `Bearer ${apiKey}`, "Content-Type": "application/json" },
		body: JSON.stringify({
			model,
			messages: [
				{ role: "system", content: instructions },
				{ role: "user", content: input },
			],
			response_format: { type: "json_schema", json_schema: replyFormat },
			max_tokens: MAX_REPLY_TOKENS,
		}),
		signal: AbortSignal.timeout(timeoutMs),
	});
}

async function readCompletion(response: Response): Promise<Result<string, ModelError>> {
	// Error bodies differ between servers, so only the status is read.
	if (!response.ok) {
		warn(`The chat-completions endpoint returned status ${response.status}`);
		await response.body?.cancel();
		return { ok: false, error: response.status === 429 ? "modelBusy" : "modelUnavailable" };
	}
	const [choice] = completionSchema.parse(await response.json()).choices;
	// A reply that reached max_tokens still has status 200.
	if (!choice?.message.content || choice.finish_reason === "length") {
		warn(`The completion is empty or truncated: finish_reason is ${choice?.finish_reason}`);
		return { ok: false, error: "invalidReply" };
	}
	return { ok: true, value: choice.message.content };
}
