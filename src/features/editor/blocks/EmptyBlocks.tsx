import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BlockIcon } from "@/components/page/BlockIcon";
import { EmptyState } from "@/components/ui/EmptyState";
import { createThemedStyles, DirectionScope, RADII, useTheme } from "@/theme";

/** `children` is the action. */
export function EmptyBlocks({ children }: { children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<EmptyState
			title={t("editor.empty.title")}
			message={t("editor.empty.message")}
			illustration={
				<DirectionScope direction="ltr" style={styles.tiles}>
					<View style={[styles.tile, styles.firstTile]}>
						<BlockIcon name="instagram" size={24} />
					</View>
					<View style={[styles.tile, styles.middleTile]}>
						<BlockIcon name="whatsapp" size={30} color={colors.textOnAccent} />
					</View>
					<View style={[styles.tile, styles.lastTile]}>
						<BlockIcon name="maps" size={26} />
					</View>
				</DirectionScope>
			}
		>
			{children}
		</EmptyState>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	tiles: { flexDirection: "row", alignItems: "flex-end" },
	tile: {
		width: 62,
		height: 62,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.medium,
	},
	firstTile: { transform: [{ translateX: 6 }, { translateY: 4 }, { rotate: "-12deg" }] },
	middleTile: { zIndex: 1, width: 72, height: 72, borderWidth: 0, backgroundColor: colors.accent },
	lastTile: { transform: [{ translateX: -6 }, { translateY: 4 }, { rotate: "12deg" }] },
}));
