import { type ReactNode, useState } from "react";
import { ScrollBody } from "../ScrollBody";
import { DiscardChangesSheet } from "./DiscardChangesSheet";
import { SheetFrame } from "./SheetFrame";
import { SheetHeader } from "./SheetHeader";

interface FormSheetProps {
	title: string;
	onClose(): void;
	/** Makes every way of closing the sheet ask first. */
	hasUnsavedChanges?: boolean;
	/** Shown beside the close button. */
	headerAction?: ReactNode;
	footer: ReactNode;
	children: ReactNode;
}

/** A full-height sheet of fields, open while it is mounted. Its footer stays above the keyboard. */
export function FormSheet({
	title,
	onClose,
	hasUnsavedChanges = false,
	headerAction,
	footer,
	children,
}: FormSheetProps): ReactNode {
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const handleClose = hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;
	return (
		<>
			<SheetFrame height="full" onClose={handleClose} canDragToClose={!hasUnsavedChanges}>
				<SheetHeader title={title} onClose={handleClose}>
					{headerAction}
				</SheetHeader>
				<ScrollBody footer={footer}>{children}</ScrollBody>
			</SheetFrame>
			{isConfirmingDiscard && (
				<DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
			)}
		</>
	);
}
