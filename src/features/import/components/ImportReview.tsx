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

type ReviewRow = PreviewRow | { type: "error"; rowError: ImportRowError };

export function ImportReview({ kind, step }: { kind: ImportKind; step: ReviewStep }): ReactNode {
	const { t } = useTranslation();
	const { preview, currency } = step;
	const bottomInset = useBottomInset();
	const [isPickingCurrency, setIsPickingCurrency] = useState(false);
	const rows: ReviewRow[] = [
		...preview.rowErrors.map((rowError): ReviewRow => ({ type: "error", rowError })),
		...preview.rows,
	];

	function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
		switch (row.type) {
			case "error":
				return <RowErrorCard rowError={row.rowError} currency={currency} />;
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
