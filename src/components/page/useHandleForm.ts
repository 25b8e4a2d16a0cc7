import { useForm, useSelector } from "@tanstack/react-form";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { type HandleClaimError, parseHandle } from "@wijha/domain";
import { deburr, delay, kebabCase } from "es-toolkit";
import { playHaptic } from "@/lib/haptics";
import { getRequestErrorReason, type RequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { recordPublication, usePageStore } from "@/stores/pageStore";

const CHECK_DEBOUNCE_MS = 300;

export type HandleStatus =
	| { type: "incomplete" | "offline" }
	| { type: "current" | "checking" | "available"; handle: string }
	| { type: "refused"; error: HandleClaimError }
	| { type: "failed"; reason: RequestErrorReason };

export interface HandleForm {
	input: string;
	status: HandleStatus;
	/** Whether `input` differs from the page's current handle, or from the suggested one. */
	hasChanges: boolean;
	isSubmitting: boolean;
	setInput(input: string): void;
	/** Claims `input` without waiting for the live check. A refusal appears in `status`. */
	submitHandle(): void;
}

/** The state of a HandleField. onClaimed runs once the page has the submitted handle. */
export function useHandleForm(onClaimed?: (handle: string) => void): HandleForm {
	const { callFunction } = useServices();
	const isOnline = useIsOnline();
	const currentHandle = usePageStore(({ publication }) => publication.handle);
	const englishName = usePageStore(({ content }) => content.page.displayName.en);

	const claim = useMutation({
		mutationFn: (handle: string) => callFunction("claimHandle", { handle }),
		onSuccess: (result) => {
			playHaptic(result.ok ? "success" : "error");
			if (!result.ok) return;
			recordPublication({ handle: result.value });
			onClaimed?.(result.value);
		},
	});

	const initialInput = currentHandle ?? suggestHandle(englishName);
	const form = useForm({
		defaultValues: { input: initialInput },
		onSubmit: ({ value }) => {
			const handle = parseHandle(value.input);
			if (handle.ok && handle.value === currentHandle) onClaimed?.(handle.value);
			else if (handle.ok && isOnline) claim.mutate(handle.value);
			else playHaptic("error");
		},
	});
	const input = useSelector(form.store, ({ values }) => values.input);
	const wasSubmitted = useSelector(form.store, ({ submissionAttempts }) => submissionAttempts > 0);

	const parsedInput = parseHandle(input);
	const newHandle =
		parsedInput.ok && parsedInput.value !== currentHandle ? parsedInput.value : undefined;
	const check = useQuery({
		queryKey: ["handleAvailability", newHandle],
		queryFn:
			newHandle !== undefined && isOnline
				? async ({ signal }) => {
						// The next keystroke changes queryKey, which aborts `signal` before the request is sent.
						await delay(CHECK_DEBOUNCE_MS, { signal });
						return callFunction("checkHandle", { handle: newHandle });
					}
				: skipToken,
		gcTime: 0,
	});

	function getStatus(): HandleStatus {
		if (!parsedInput.ok) {
			const isStillTyping = parsedInput.error === "tooShort" && !wasSubmitted;
			return isStillTyping ? { type: "incomplete" } : { type: "refused", error: parsedInput.error };
		}
		const handle = parsedInput.value;
		if (handle === currentHandle) return { type: "current", handle };
		if (!isOnline) return { type: "offline" };

		const { data: result, error } = claim.isSuccess || claim.isError ? claim : check;
		if (error) return { type: "failed", reason: getRequestErrorReason(error) };
		if (!result) return { type: "checking", handle };
		return result.ok ? { type: "available", handle } : { type: "refused", error: result.error };
	}

	return {
		input,
		status: getStatus(),
		hasChanges: input !== initialInput,
		isSubmitting: claim.isPending,
		setInput: (newInput) => {
			claim.reset();
			form.setFieldValue("input", newInput);
		},
		submitHandle: () => {
			if (!claim.isPending) void form.handleSubmit();
		},
	};
}

/** Returns the handle form of `name`, or an empty string when that is not a valid handle. */
function suggestHandle(name: string): string {
	const handle = parseHandle(kebabCase(deburr(name).replace(/['’]/g, "")));
	return handle.ok ? handle.value : "";
}
