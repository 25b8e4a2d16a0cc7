import { getOtherLanguage, type Language } from "@wijha/domain";
import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";

interface PreviewLanguageButtonProps {
	language: Language;
	onChange(language: Language): void;
}

/** Switches the mini preview to the other language, from its corner. */
export function PreviewLanguageButton({
	language,
	onChange,
}: PreviewLanguageButtonProps): ReactNode {
	const { t } = useTranslation();
	const otherLanguage = getOtherLanguage(language);
	return (
		<View style={{ position: "absolute", end: 10, bottom: 10 }}>
			<IconButton
				icon={Languages}
				label={t(`theme.showLanguage.${otherLanguage}`)}
				onPress={() => onChange(otherLanguage)}
			/>
		</View>
	);
}
