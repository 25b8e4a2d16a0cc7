import { createDeleteEdit, type LinkBlock, type SectionBlock } from "@wijha/domain";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { resolveBlockLabel } from "@/components/page/blockStatus";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ConfirmSheet } from "@/components/ui/sheets/ConfirmSheet";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { isolateText } from "@/lib/bidi";
import { useSettingsStore } from "@/stores/settingsStore";

interface BlockSheetProps {
	block: LinkBlock | SectionBlock;
	isNew: boolean;
	hasUnsavedChanges: boolean;
	onSubmit(): void;
	onClose(): void;
	children: ReactNode;
}

/** The sheet around the fields of a link or a section, with its submit button and Delete. */
export function BlockSheet({
	block,
	isNew,
	hasUnsavedChanges,
	onSubmit,
	onClose,
	children,
}: BlockSheetProps): ReactNode {
	const { t } = useTranslation();
	const { submitEdits } = useSubmitEdits();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
	const title = t(`editor.${block.type}.${isNew ? "add" : "edit"}`);

	function handleDelete(): void {
		submitEdits([createDeleteEdit("blocks", block.id)]);
		onClose();
	}

	return (
		<>
			<FormSheet
				title={title}
				onClose={onClose}
				hasUnsavedChanges={hasUnsavedChanges}
				headerAction={
					!isNew && (
						<IconButton
							icon={Trash}
							label={t("common.delete")}
							onPress={() => setIsConfirmingDelete(true)}
						/>
					)
				}
				footer={<Button label={isNew ? title : t("common.done")} onPress={onSubmit} />}
			>
				{children}
			</FormSheet>
			{isConfirmingDelete && (
				<ConfirmSheet
					title={t("editor.delete.title", {
						name: isolateText(resolveBlockLabel(block, editingLanguage).text),
					})}
					message={t(`editor.delete.${block.type}`)}
					confirmLabel={t("common.delete")}
					onConfirm={handleDelete}
					onClose={() => setIsConfirmingDelete(false)}
				/>
			)}
		</>
	);
}
