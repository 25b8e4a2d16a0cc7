import {
	BottomTabBarHeightCallbackContext,
	type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import House from "lucide-react-native/icons/house";
import Palette from "lucide-react-native/icons/palette";
import Rows3 from "lucide-react-native/icons/rows-3";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { TabRoutes } from "@/lib/routes";
import { createThemedStyles } from "@/theme";

const TABS: readonly { name: keyof TabRoutes; icon: LucideIcon }[] = [
	{ name: "Dashboard", icon: House },
	{ name: "Editor", icon: Rows3 },
	{ name: "Theme", icon: Palette },
	{ name: "Analytics", icon: ChartColumn },
	{ name: "Assistant", icon: Sparkles },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const reportHeight = use(BottomTabBarHeightCallbackContext);
	return (
		<View
			role="tablist"
			onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
			style={[styles.bar, { paddingBottom: insets.bottom }]}
		>
			{TABS.map(({ name, icon }) => {
				const isSelected = state.routes[state.index]?.name === name;
				const color = isSelected ? "accent" : "textSecondary";
				return (
					<Touchable
						key={name}
						role="tab"
						aria-selected={isSelected}
						haptic="selection"
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<Icon icon={icon} size={24} color={color} />
						<Text variant="tab" color={color} align="center" numberOfLines={1}>
							{t(`common.tabs.${name}`)}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	bar: {
		flexDirection: "row",
		paddingHorizontal: 6,
		borderTopWidth: 1,
		borderTopColor: colors.border,
		backgroundColor: colors.surface,
	},
	tab: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		minHeight: 58,
		paddingTop: 4,
	},
}));
