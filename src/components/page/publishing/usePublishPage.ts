import { useMutation } from "@tanstack/react-query";
import type { PageStatusError, Publication, Result } from "@wijha/domain";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import type { CallFunction } from "@/services/firebase/callFunction";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { flushEdits, recordPublication } from "@/stores/pageStore";

interface PagePublisher {
	publishPage(): void;
	isPublishing: boolean;
}

/** Publishes the page of a signed-in owner. A toast reports the success or names the cause of a failure. */
export function usePublishPage(onPublished?: () => void): PagePublisher {
	const { t } = useTranslation();
	const { callFunction, showToast } = useServices();
	const isOnline = useIsOnline();

	function reportFailure(message: string): void {
		playHaptic("error");
		showToast(message);
	}

	const { mutate, isPending } = useMutation({
		mutationFn: () => saveAndPublish(callFunction),
		onSuccess: (result) => {
			if (!result.ok) return reportFailure(t(`share.publishErrors.${result.error}`));
			recordPublication(result.value);
			playHaptic("success");
			showToast(t("share.published"));
			onPublished?.();
		},
		onError: (error) => reportFailure(t(`common.requestErrors.${getRequestErrorReason(error)}`)),
	});

	function publishPage(): void {
		if (isOnline) mutate();
		else reportFailure(t("common.needsConnection"));
	}

	return { publishPage, isPublishing: isPending };
}

/** Pending edits are sent first, so that the first visitor sees what the owner previewed. */
async function saveAndPublish(
	callFunction: CallFunction,
): Promise<Result<Publication, PageStatusError | "unsavedEdits">> {
	if (!(await flushEdits())) return { ok: false, error: "unsavedEdits" };
	return callFunction("setPageStatus", { status: "published" });
}
