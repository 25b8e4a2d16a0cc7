import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CurrencyPickerSheet } from "@/components/page/CurrencyPickerSheet";
import { Button } from "@/components/ui/Button";
import { useBottomInset } from "@/components/ui/useBottomInset";
import { SIZES } from "@/theme";
import type { ReviewStep } from "../hooks/useImportFlow";
import type { ImportKind, ImportRowError, PreviewRow } from "../importPreview";
import { CategoryHeading, ItemCard, LinkCard } from "./PreviewCards";
import { ReviewSummary } from "./ReviewSummary";
import { RowErrorCard } from "./RowErrorCard";
import { RowSheet } from "./RowSheet";

type ReviewRow = PreviewRow | { type: "error"; rowError: ImportRowError };

export function ImportReview({ kind, step }: { kind: ImportKind; step: ReviewStep }): ReactNode {
	const { t } = useTranslation();
	const { preview, currency } = step;
	const bottomInset = useBottomInset();
	const [isPickingCurrency, setIsPickingCurrency] = useState(false);
	const [editedRow, setEditedRow] = useState<{ rowError: ImportRowError; text: string }>();
	const rows: ReviewRow[] = [
		...preview.rowErrors.map((rowError): ReviewRow => ({ type: "error", rowError })),
		...preview.rows,
	];

	function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
		switch (row.type) {
			case "error": {
				const { rowError } = row;
				const text = step.findRowText(rowError.rowNumber);
				return (
					<RowErrorCard
						rowError={rowError}
						currency={currency}
						onEdit={text ? () => setEditedRow({ rowError, text }) : undefined}
					/>
				);
			}
			case "category":
				return <CategoryHeading category={row.category} />;
			case "item":
				return <ItemCard change={row.change} isHiddenByPlan={row.isHiddenByPlan} />;
			case "link":
				return <LinkCard link={row.link} isHiddenByPlan={row.isHiddenByPlan} />;
		}
	}

	return (
		<>
			<FlashList
				data={rows}
				renderItem={renderRow}
				getItemType={(row) => row.type}
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.list}
				ListHeaderComponent={
					<ReviewSummary
						kind={kind}
						preview={preview}
						currency={currency}
						onPickCurrency={() => setIsPickingCurrency(true)}
					/>
				}
			/>
			<View style={[styles.footer, { marginBottom: bottomInset }]}>
				<Button
					label={t("import.review.confirm")}
					isDisabled={preview.edits.length === 0 || preview.exceededMaximum !== undefined}
					onPress={step.confirmImport}
				/>
			</View>
			{editedRow && (
				<RowSheet
					rowError={editedRow.rowError}
					initialText={editedRow.text}
					currency={currency}
					onSave={(text) => step.replaceRow(editedRow.rowError.rowNumber, text)}
					onClose={() => setEditedRow(undefined)}
				/>
			)}
			{isPickingCurrency && (
				<CurrencyPickerSheet
					value={currency}
					onChange={step.setCurrency}
					onClose={() => setIsPickingCurrency(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	list: { paddingHorizontal: SIZES.screenMargin, paddingBottom: 12 },
	footer: { paddingHorizontal: SIZES.screenMargin, paddingVertical: 12 },
});
