import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
	title: string;
	subtitle?: string;
	/** The current value of a setting, shown at the end. */
	value?: string;
	icon?: LucideIcon;
	/** Replaces the icon tile. */
	leading?: ReactNode;
	/** Replaces the chevron of a pressable row. */
	trailing?: ReactNode;
	isDestructive?: boolean;
	onPress?(): void;
}

export function Row({
	title,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	isDestructive = false,
	onPress,
}: RowProps): ReactNode {
	const color = isDestructive ? "error" : "textPrimary";
	const content = (
		<>
			{icon && (
				<IconTile color={isDestructive ? "errorBackground" : "surfaceSecondary"}>
					<Icon icon={icon} color={color} />
				</IconTile>
			)}
			{leading}
			<View style={styles.text}>
				<Text variant="row" color={color}>
					{title}
				</Text>
				{Boolean(subtitle) && (
					<Text variant="caption" color="textSecondary">
						{subtitle}
					</Text>
				)}
			</View>
			{Boolean(value) && (
				<Text color="textSecondary" numberOfLines={1} style={styles.value}>
					{value}
				</Text>
			)}
			{trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />)}
		</>
	);
	return onPress ? (
		<Touchable onPress={onPress} style={styles.row}>
			{content}
		</Touchable>
	) : (
		<View style={styles.row}>{content}</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 10 },
	text: { flex: 1 },
	value: { maxWidth: "45%" },
});
