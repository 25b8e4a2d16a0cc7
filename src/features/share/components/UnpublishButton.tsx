import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Chip } from "@/components/ui/Chip";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { recordPublication } from "@/stores/pageStore";

export function UnpublishButton(): ReactNode {
	const { t } = useTranslation();
	const { showToast } = useServices();
	const isOnline = useIsOnline();
	const [isConfirming, setIsConfirming] = useState(false);

	function handlePress(): void {
		if (isOnline) setIsConfirming(true);
		else showToast(t("common.needsConnection"));
	}

	return (
		<>
			<Chip label={t("share.unpublish.action")} onPress={handlePress} />
			{isConfirming && <UnpublishSheet onClose={() => setIsConfirming(false)} />}
		</>
	);
}

function UnpublishSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	const { callFunction, showToast } = useServices();
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => callFunction("setPageStatus", { status: "draft" }),
		onSuccess: (result) => {
			if (result.ok) recordPublication(result.value);
			showToast(t(result.ok ? "share.unpublish.done" : `share.publishErrors.${result.error}`));
			onClose();
		},
	});
	return (
		<ConfirmSheet
			title={t("share.unpublish.title")}
			message={t("share.unpublish.message")}
			confirmLabel={t("share.unpublish.confirm")}
			cancelLabel={t("share.unpublish.cancel")}
			isLoading={isPending}
			onConfirm={mutate}
			onClose={onClose}
		>
			{error && (
				<Banner tone="error" message={t(`common.requestErrors.${getRequestErrorReason(error)}`)} />
			)}
		</ConfirmSheet>
	);
}
