import { useNavigation } from "@react-navigation/native";
import {
	applyPageEdits,
	findExceededLimit,
	findExceededMaximum,
	MAX_DOCUMENT_COUNTS,
	type PageEdit,
} from "@wijha/domain";
import { useTranslation } from "react-i18next";
import { formatNumber } from "@/lib/formatNumber";
import { useServices } from "@/services/services";
import { usePlan } from "@/stores/accountStore";
import { dispatchEdits, usePageStore } from "@/stores/pageStore";

interface EditSubmission {
	/** Returns whether `edits` are within the limits. When they are not, it opens Plans or names the maximum. */
	checkLimits(edits: readonly PageEdit[]): boolean;
	/** Dispatches `edits` if checkLimits accepts them, and returns whether it did. */
	submitEdits(edits: readonly PageEdit[]): boolean;
}

/** The path by which screens change the page, so that every limit applies to every screen. */
export function useSubmitEdits(): EditSubmission {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { showToast } = useServices();
	const plan = usePlan();

	function checkLimits(edits: readonly PageEdit[]): boolean {
		const { content } = usePageStore.getState();
		const editedContent = applyPageEdits(content, edits);
		const fullCollection = findExceededMaximum(content, editedContent);
		if (fullCollection) {
			showToast(
				t(`page.maximumReached.${fullCollection}`, {
					maximum: formatNumber(MAX_DOCUMENT_COUNTS[fullCollection]),
				}),
			);
			return false;
		}
		const limit = findExceededLimit(content, editedContent, plan);
		if (limit) navigation.navigate("Plans", { limit });
		return limit === undefined;
	}

	function submitEdits(edits: readonly PageEdit[]): boolean {
		const isAllowed = checkLimits(edits);
		if (isAllowed) dispatchEdits(edits);
		return isAllowed;
	}

	return { checkLimits, submitEdits };
}
