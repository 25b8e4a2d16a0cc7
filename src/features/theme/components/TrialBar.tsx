import { useNavigation } from "@react-navigation/native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, SIZES } from "@/theme";
import type { ThemeEditor } from "../hooks/useThemeEditor";

/** Says that the previewed colours and fonts are not saved. It opens Plans, and saves them once the plan allows. */
export function TrialBar({
	editor: { canCustomize, saveTrial, discardTrial },
}: {
	editor: ThemeEditor;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<Animated.View entering={FadeIn} style={styles.bar}>
			<Text
				aria-live="polite"
				variant="captionMedium"
				color="accent"
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
				style={styles.message}
			>
				{t(canCustomize ? "theme.trial.unlocked" : "theme.trial.locked")}
			</Text>
			<IconButton
				variant="plain"
				icon={RotateCcw}
				label={t("theme.trial.discard")}
				onPress={discardTrial}
			/>
			{canCustomize ? (
				<Button size="small" label={t("common.save")} onPress={saveTrial} />
			) : (
				<Button
					size="small"
					label={t("theme.trial.unlock")}
					onPress={() => navigation.navigate("Plans", { limit: "customTheme" })}
				/>
			)}
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: SIZES.screenMargin,
		paddingVertical: 7,
		backgroundColor: colors.accentBackground,
	},
	message: { flex: 1 },
}));
