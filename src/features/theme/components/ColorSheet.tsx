import type { Language, PageContent } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/sheets/FormSheet";
import { TextField } from "@/components/ui/TextField";
import { createThemedStyles, DirectionScope, RADII, SIZES } from "@/theme";
import type { ColorFieldName } from "../customTheme";
import { parseHexColor } from "../parseHexColor";
import { MiniPreview } from "./MiniPreview";
import { ScreenReaderSliders } from "./ScreenReaderSliders";

/** The approximate height of the header, hue slider, field with its error, and footer. */
const CONTROLS_HEIGHT = 400;
const MIN_FREE_HEIGHT = 220;

interface ColorSheetProps {
	fieldName: ColorFieldName;
	initialColor: string;
	content: PageContent;
	language: Language;
	onSubmit(color: string): void;
	onClose(): void;
}

export function ColorSheet({
	fieldName,
	initialColor,
	content,
	language,
	onSubmit,
	onClose,
}: ColorSheetProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const windowHeight = useWindowDimensions().height;
	const insets = useSafeAreaInsets();
	const freeHeight = Math.max(
		windowHeight - insets.top - insets.bottom - CONTROLS_HEIGHT,
		MIN_FREE_HEIGHT,
	);
	const [input, setInput] = useState(initialColor);
	const [hasError, setHasError] = useState(false);
	/** The last valid value of `input`. */
	const [color, setColor] = useState(initialColor);
	// The picker animates to a changed `value`, so a drag updates this only when it ends.
	const [pickerValue, setPickerValue] = useState(initialColor);

	function handleDrag({ hex }: { hex: string }): void {
		setInput(hex.toUpperCase());
		setColor(hex.toUpperCase());
		setHasError(false);
	}

	function handleChangeText(text: string): void {
		setInput(text);
		setHasError(false);
		const typedColor = parseHexColor(text);
		if (!typedColor) return;
		setColor(typedColor);
		setPickerValue(typedColor);
	}

	function handleSubmit(): void {
		const submittedColor = parseHexColor(input);
		if (submittedColor) onSubmit(submittedColor);
		else setHasError(true);
	}

	return (
		<FormSheet
			title={t(`theme.colors.${fieldName}`)}
			hasUnsavedChanges={parseHexColor(input) !== initialColor}
			onClose={onClose}
			footer={<Button label={t("theme.colors.submit")} onPress={handleSubmit} />}
		>
			<MiniPreview
				content={{ ...content, page: { ...content.page, [fieldName]: color } }}
				language={language}
				height={freeHeight * 0.62}
			/>
			<View>
				<ScreenReaderSliders
					color={color}
					onChange={(hex) => handleChangeText(hex.toUpperCase())}
				/>
				{/* The picker positions its thumbs by the device's direction, whatever the direction of its parent. */}
				<DirectionScope aria-hidden direction={I18nManager.isRTL ? "rtl" : "ltr"}>
					<ColorPicker
						value={pickerValue}
						onChangeJS={handleDrag}
						onCompleteJS={({ hex }) => setPickerValue(hex)}
						enableColorAnnouncements={false}
						thumbShape="circle"
						thumbSize={36}
						sliderThickness={SIZES.touchTarget}
						boundedThumb
						style={styles.picker}
					>
						<Panel1
							style={{ height: Math.round(freeHeight * 0.38), borderRadius: RADII.control }}
						/>
						<HueSlider style={{ borderRadius: RADII.control }} />
					</ColorPicker>
				</DirectionScope>
			</View>
			<TextField
				label={t("theme.colors.hex")}
				value={input}
				onChangeText={handleChangeText}
				onSubmitEditing={handleSubmit}
				error={hasError ? t("theme.colors.invalidHex") : undefined}
				direction="ltr"
				leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				keyboardType="ascii-capable"
				returnKeyType="done"
				selectTextOnFocus
			/>
		</FormSheet>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	picker: { gap: 12 },
	swatch: {
		width: 24,
		height: 24,
		borderRadius: RADII.full,
		borderWidth: 1,
		borderColor: colors.control,
	},
}));
