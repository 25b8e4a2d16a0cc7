import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheets/Sheet";
import { Text } from "@/components/ui/Text";
import { discardRejectedEdit, retryRejectedEdit, usePageStore } from "@/stores/pageStore";

interface RejectedEditSheetProps {
	documentId: string;
	onClose(): void;
}

/** Names why the server refused the edit of one document, and offers Retry and Discard. */
export function RejectedEditSheet({ documentId, onClose }: RejectedEditSheetProps): ReactNode {
	const { t } = useTranslation();
	const reason = usePageStore((state) => state.rejectionReasons.get(documentId) ?? "refused");

	function handleRetry(): void {
		retryRejectedEdit(documentId);
		onClose();
	}

	function handleDiscard(): void {
		discardRejectedEdit(documentId);
		onClose();
	}

	return (
		<Sheet title={t("editor.rejected.title")} onClose={onClose}>
			<Text color="textSecondary" style={{ marginBottom: 8 }}>
				{t(`editor.rejected.reasons.${reason}`)}
			</Text>
			<Button label={t("common.retry")} onPress={handleRetry} />
			<Button
				variant="destructive"
				label={t(
					reason === "refused" ? "editor.rejected.discardChange" : "editor.rejected.discardPhoto",
				)}
				onPress={handleDiscard}
			/>
		</Sheet>
	);
}
