import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { cleanInput, hasArabicLetters, MAX_ASSISTANT_MESSAGE_LENGTH } from "@wijha/domain";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { AlertText } from "@/components/ui/AlertText";
import { IconButton } from "@/components/ui/IconButton";
import { TextInput } from "@/components/ui/TextInput";
import { formatNumber } from "@/lib/formatNumber";
import { createThemedStyles, getTextStyle, RADII, SIZES, useLayoutDirection } from "@/theme";
import type { PromptProps } from "../conversation";
import { detectTextDirection } from "../detectTextDirection";

interface ComposerProps extends PromptProps {
	text: string;
	canSend: boolean;
	isFollowUp: boolean;
	onChangeText(text: string): void;
	/** A notice above the field. */
	children: ReactNode;
}

export function Composer({
	text,
	canSend,
	isFollowUp,
	onChangeText,
	onSubmitPrompt,
	children,
}: ComposerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const tabBarHeight = use(BottomTabBarHeightContext);
	const layoutDirection = useLayoutDirection();
	const [isFocused, setIsFocused] = useState(false);

	const messageText = cleanInput(text);
	const isTooLong = messageText.length > MAX_ASSISTANT_MESSAGE_LENGTH;
	const direction = detectTextDirection(text) ?? layoutDirection;
	const fontLanguage = direction === "rtl" || hasArabicLetters(text) ? "ar" : "en";

	return (
		<KeyboardStickyView offset={{ opened: tabBarHeight }} style={styles.container}>
			{children}
			{isTooLong && (
				<AlertText variant="caption" color="error">
					{t("common.tooLong", { maxLength: formatNumber(MAX_ASSISTANT_MESSAGE_LENGTH) })}
				</AlertText>
			)}
			<View style={[styles.frame, isFocused && styles.focused, isTooLong && styles.invalid]}>
				<TextInput
					multiline
					aria-label={t("assistant.composer.label")}
					placeholder={t(
						isFollowUp
							? "assistant.composer.followUpPlaceholder"
							: "assistant.composer.placeholder",
					)}
					autoComplete="off"
					value={text}
					onChangeText={onChangeText}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={[
						styles.input,
						getTextStyle("input", fontLanguage),
						{ writingDirection: direction, textAlign: direction === "rtl" ? "right" : "left" },
					]}
				/>
				<IconButton
					variant="primary"
					icon={ArrowUp}
					label={t("assistant.composer.send")}
					isDisabled={!canSend || messageText === "" || isTooLong}
					onPress={() => onSubmitPrompt({ intent: "chat", text: messageText })}
				/>
			</View>
		</KeyboardStickyView>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: {
		gap: 8,
		paddingHorizontal: SIZES.screenMargin,
		paddingTop: 8,
		paddingBottom: 12,
		backgroundColor: colors.background,
	},
	frame: {
		flexDirection: "row",
		alignItems: "flex-end",
		padding: 4,
		borderRadius: RADII.sheet,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.accent },
	invalid: { borderColor: colors.error },
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "center",
		maxHeight: 132,
		paddingHorizontal: 13,
		paddingVertical: 9,
		color: colors.textPrimary,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
