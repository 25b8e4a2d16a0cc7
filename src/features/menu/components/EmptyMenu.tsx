import { useNavigation } from "@react-navigation/native";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import Coffee from "lucide-react-native/icons/coffee";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { createThemedStyles, RADII } from "@/theme";
import type { SheetActions } from "../hooks/useMenuSheet";
import { MenuTitle } from "./MenuTitle";

const ILLUSTRATION_ROWS = [
	{ icon: Coffee, nameWidth: 70 },
	{ icon: CakeSlice, nameWidth: 52 },
	{ icon: Scissors, nameWidth: 62 },
];

export function EmptyMenu({ actions }: { actions: SheetActions }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<ScrollBody>
			<MenuTitle onOpenOptions={() => actions.openSheet({ type: "menuOptions" })} />
			<EmptyState
				illustration={<MenuIllustration />}
				title={t("menu.empty.title")}
				message={t("menu.empty.message")}
			>
				<Button icon={Plus} label={t("menu.empty.addItem")} onPress={() => actions.openNewItem()} />
				<Button
					variant="link"
					icon={FileUp}
					label={t("menu.empty.import")}
					onPress={() => navigation.navigate("Import", { kind: "menu" })}
				/>
			</EmptyState>
		</ScrollBody>
	);
}

function MenuIllustration(): ReactNode {
	const styles = useStyles();
	return (
		<View>
			<View style={styles.backCard} />
			<Card isRaised style={styles.card}>
				{ILLUSTRATION_ROWS.map(({ icon, nameWidth }) => (
					<View key={nameWidth} style={styles.row}>
						<IconTile size={34} color="accentBackground">
							<Icon icon={icon} size={17} color="accent" />
						</IconTile>
						<View style={styles.lines}>
							<View style={[styles.name, { width: nameWidth }]} />
							<View style={styles.caption} />
						</View>
						<View style={styles.price} />
					</View>
				))}
			</Card>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	backCard: {
		position: "absolute",
		inset: 0,
		borderRadius: RADII.card,
		backgroundColor: colors.accentBackground,
		transform: [{ rotate: "5deg" }],
	},
	card: { width: 200, gap: 10, padding: 14, transform: [{ rotate: "-4deg" }] },
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	lines: { flex: 1, gap: 6 },
	name: { height: 7, borderRadius: RADII.full, backgroundColor: colors.control },
	caption: {
		width: 36,
		height: 6,
		borderRadius: RADII.full,
		backgroundColor: colors.surfaceSecondary,
	},
	price: { width: 24, height: 7, borderRadius: RADII.full, backgroundColor: colors.accent },
}));
