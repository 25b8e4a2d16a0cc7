import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HandleField } from "@/components/page/HandleField";
import { useHandleForm } from "@/components/page/useHandleForm";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { usePageStore } from "@/stores/pageStore";

export function HandleSheet({ onClose }: { onClose(): void }): ReactNode {
	const { t } = useTranslation();
	const handleForm = useHandleForm(onClose);
	const hasHandle = usePageStore(({ publication }) => publication.handle !== null);
	const title = t(hasHandle ? "profile.changeHandle" : "handle.claim");
	return (
		<FormSheet
			title={title}
			onClose={onClose}
			hasUnsavedChanges={handleForm.hasChanges}
			footer={
				<Button
					label={title}
					onPress={handleForm.submitHandle}
					isLoading={handleForm.isSubmitting}
				/>
			}
		>
			<HandleField form={handleForm} autoFocus />
			{hasHandle && <Banner tone="neutral" message={t("profile.handleHint")} />}
		</FormSheet>
	);
}
