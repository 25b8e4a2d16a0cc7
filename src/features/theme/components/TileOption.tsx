import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, RADII } from "@/theme";
import { SelectionRing } from "./SelectionRing";

interface TileOptionProps {
	label: string;
	backgroundColor: string;
	isSelected: boolean;
	onSelect(): void;
	style: StyleProp<ViewStyle>;
	/** The picture inside the tile. */
	children: ReactNode;
}

export function TileOption({
	label,
	backgroundColor,
	isSelected,
	onSelect,
	style,
	children,
}: TileOptionProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			haptic="selection"
			onPress={onSelect}
			style={[styles.option, style]}
		>
			<View>
				<View style={[styles.tile, { backgroundColor }]}>{children}</View>
				<SelectionRing isVisible={isSelected} borderRadius={RADII.control} />
			</View>
			<Text
				variant={isSelected ? "captionMedium" : "caption"}
				color={isSelected ? "textPrimary" : "textSecondary"}
				align="center"
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	option: { gap: 6 },
	tile: {
		gap: 6,
		padding: 10,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
	},
}));
