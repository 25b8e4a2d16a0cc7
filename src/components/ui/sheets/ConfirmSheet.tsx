import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isLoading?: boolean;
	onConfirm(): void;
	onClose(): void;
	/** Shown above the buttons, such as the error of a failed attempt. */
	children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
	title,
	message,
	confirmLabel,
	cancelLabel,
	isLoading,
	onConfirm,
	onClose,
	children,
}: ConfirmSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet title={title} onClose={onClose} canClose={!isLoading}>
			<Text color="textSecondary" style={{ marginBottom: 8 }}>
				{message}
			</Text>
			{children}
			<Button
				variant="destructive"
				label={confirmLabel}
				isLoading={isLoading}
				onPress={onConfirm}
			/>
			<Button
				variant="secondary"
				isDisabled={isLoading}
				label={cancelLabel ?? t("common.cancel")}
				onPress={onClose}
			/>
		</Sheet>
	);
}
