import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@wijha/domain";
import { range } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { createThemedStyles, DirectionScope, RADII } from "@/theme";

const DIGIT_POSITIONS = range(SIGN_IN_CODE_LENGTH);

interface CodeFieldProps {
	code: string;
	onChange(code: string): void;
	isInvalid: boolean;
}

/** One box per digit, under a single invisible input, so that paste, autofill and screen readers work. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<DirectionScope direction="ltr" style={styles.field}>
			{DIGIT_POSITIONS.map((position) => (
				<View
					key={position}
					aria-hidden
					style={[
						styles.box,
						isFocused && position === code.length && styles.activeBox,
						isInvalid && styles.invalidBox,
					]}
				>
					<Text variant="metric">{code[position]}</Text>
				</View>
			))}
			<TextInput
				aria-label={t("auth.fields.code")}
				value={code}
				onChangeText={(text) => onChange(extractSignInCode(text))}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoFocus
				caretHidden
				keyboardType="number-pad"
				autoComplete="one-time-code"
				style={styles.input}
			/>
		</DirectionScope>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	field: { flexDirection: "row", gap: 8 },
	box: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		height: 62,
		borderRadius: RADII.tile,
		borderWidth: 1,
		borderColor: colors.control,
		backgroundColor: colors.surface,
	},
	activeBox: { borderWidth: 2, borderColor: colors.accent },
	invalidBox: { borderColor: colors.error },
	// iOS sends no touches to a view whose opacity is 0.01 or less.
	input: {
		position: "absolute",
		width: "100%",
		height: "100%",
		opacity: 0.02,
		color: "transparent",
		// With text this small, a tap anywhere puts the caret after the last digit.
		fontSize: 1,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
