import { hasArabicLetters, type TextDirection } from "@wijha/domain";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import {
	createThemedStyles,
	DirectionScope,
	getTextStyle,
	RADII,
	SIZES,
	useLayoutDirection,
} from "@/theme";
import { AlertText } from "./AlertText";
import { Section } from "./Section";
import { Text } from "./Text";
import { TextInput, type TextInputRef } from "./TextInput";

export type TextFieldRef = TextInputRef;

export interface TextFieldProps
	extends Omit<TextInputProps, "style" | "onChange" | "onFocus" | "onBlur"> {
	label: string;
	value: string;
	onChangeText(text: string): void;
	onBlur?(): void;
	/** Shows a counter, and an error beyond it. Longer text is kept, so a paste is never cut silently. */
	maxLength?: number;
	/** The direction of the value, when it is not the layout's: "ltr" for a URL, "rtl" for the Arabic slot. */
	direction?: TextDirection;
	error?: string;
	hint?: string;
	leading?: ReactNode;
	trailing?: ReactNode;
	inputStyle?: TextInputProps["style"];
	ref?: Ref<TextFieldRef>;
}

export function TextField({
	label,
	value,
	onChangeText,
	onBlur,
	maxLength,
	direction,
	error,
	hint,
	leading,
	trailing,
	inputStyle,
	...inputProps
}: TextFieldProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const layoutDirection = useLayoutDirection();
	const [isFocused, setIsFocused] = useState(false);
	const [text, setText] = useImmediateText(value);

	const textDirection = direction ?? layoutDirection;
	const { fontFamily, fontSize } = getTextStyle(
		"input",
		textDirection === "rtl" || hasArabicLetters(text) ? "ar" : "en",
	);
	const isTooLong = maxLength !== undefined && text.length > maxLength;
	const errorMessage = isTooLong ? t("common.tooLong", { maxLength }) : error;

	function handleChangeText(newText: string): void {
		setText(newText);
		onChangeText(newText);
	}

	function handleBlur(): void {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<Section
			label={label}
			trailing={
				maxLength !== undefined && (
					<Text
						variant="label"
						color={isTooLong ? "error" : "textSecondary"}
					>{`${text.length}/${maxLength}`}</Text>
				)
			}
		>
			<DirectionScope
				direction={textDirection}
				style={[styles.frame, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
			>
				{leading}
				<TextInput
					aria-label={label}
					{...inputProps}
					value={text}
					onChangeText={handleChangeText}
					onFocus={() => setIsFocused(true)}
					onBlur={handleBlur}
					// A TextInput's alignment is physical: it does not follow the layout direction.
					style={[
						styles.input,
						{
							fontFamily,
							fontSize,
							writingDirection: textDirection,
							textAlign: textDirection === "rtl" ? "right" : "left",
						},
						inputProps.multiline && styles.multiline,
						inputStyle,
					]}
				/>
				{trailing}
			</DirectionScope>
			{errorMessage ? (
				<AlertText variant="caption" color="error">
					{errorMessage}
				</AlertText>
			) : (
				Boolean(hint) && (
					<Text variant="caption" color="textSecondary">
						{hint}
					</Text>
				)
			)}
		</Section>
	);
}

/**
 * Mirrors `value` in local state. Inside a sheet's portal a new `value` arrives one render after
 * the keystroke, and the input would revert in between and move the cursor.
 */
function useImmediateText(value: string): [string, (text: string) => void] {
	const [text, setText] = useState(value);
	const [previousValue, setPreviousValue] = useState(value);
	if (value !== previousValue) {
		setPreviousValue(value);
		setText(value);
	}
	return [text, setText];
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 15,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
	invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: SIZES.input - 2,
		padding: 0,
		color: colors.textPrimary,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 92, paddingVertical: 13, verticalAlign: "top" },
}));
