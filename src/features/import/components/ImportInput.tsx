import { hasArabicLetters } from "@wijha/domain";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { InputStep } from "../hooks/useImportFlow";
import type { ImportKind } from "../importPreview";

/** The field scrolls inside this share of the window, which fits above an open keyboard. */
const FIELD_HEIGHT_RATIO = 0.3;

export function ImportInput({ kind, step }: { kind: ImportKind; step: InputStep }): ReactNode {
	const { t } = useTranslation();
	const { text, error } = step;
	const windowHeight = useWindowDimensions().height;
	const isEmpty = text.trim() === "";
	return (
		<ScrollBody
			footer={
				<>
					{error && (
						<Banner
							tone="error"
							message={t(
								error === "empty" ? `import.${kind}.nothingFound` : `import.errors.${error}`,
							)}
						/>
					)}
					{isEmpty ? (
						<Button
							icon={ClipboardPaste}
							label={t("import.paste")}
							onPress={() => void step.pasteText()}
						/>
					) : (
						<Button label={t("import.review.title")} onPress={step.reviewText} />
					)}
				</>
			}
		>
			<View style={styles.introduction}>
				<ScreenTitle title={t(`import.${kind}.title`)} />
				<Text color="textSecondary">{t(`import.${kind}.introduction`)}</Text>
			</View>
			{kind === "menu" && (
				<Button
					variant="secondary"
					icon={FileSpreadsheet}
					label={t("import.pickFile")}
					isLoading={step.isReadingFile}
					onPress={() => void step.pickFile()}
				/>
			)}
			<TextField
				label={t(`import.${kind}.field`)}
				value={text}
				onChangeText={step.setText}
				placeholder={t(`import.${kind}.example`)}
				hint={t(`import.${kind}.hint`)}
				direction={isEmpty || hasArabicLetters(text) ? undefined : "ltr"}
				multiline
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				inputStyle={{ height: windowHeight * FIELD_HEIGHT_RATIO }}
			/>
		</ScrollBody>
	);
}

const styles = StyleSheet.create({
	introduction: { gap: 6 },
});
