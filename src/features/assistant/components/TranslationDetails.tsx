import { type ActionPayload, filterApplicableTranslations } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Button } from "@/components/ui/Button";
import { Caption } from "./Caption";
import { DetailList } from "./DetailList";
import { TranslationRow } from "./TranslationRow";
import { TranslationsSheet } from "./TranslationsSheet";

const PREVIEW_COUNT = 4;

export function TranslationDetails({
	translations,
	untranslatedCount,
}: ActionPayload<"translateMissingText">): ReactNode {
	const { t } = useTranslation();
	const content = useFocusedPageContent();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const applicableTranslations = filterApplicableTranslations(content, translations);
	const skippedCount = translations.length - applicableTranslations.length;
	return (
		<>
			<DetailList>
				{applicableTranslations.slice(0, PREVIEW_COUNT).map((translation) => (
					<TranslationRow key={translation.path} translation={translation} />
				))}
				{applicableTranslations.length > PREVIEW_COUNT && (
					<Button
						size="small"
						variant="secondary"
						label={t("assistant.card.reviewAll")}
						onPress={() => setIsSheetOpen(true)}
					/>
				)}
			</DetailList>
			{skippedCount > 0 && (
				<Caption text={t("assistant.card.skippedCount", { count: skippedCount })} />
			)}
			{untranslatedCount > 0 && (
				<Caption text={t("assistant.card.untranslatedCount", { count: untranslatedCount })} />
			)}
			{isSheetOpen && (
				<TranslationsSheet
					translations={applicableTranslations}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
