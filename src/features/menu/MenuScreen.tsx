import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SyncStatusBadge } from "@/components/page/SyncStatusBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { usePageStore } from "@/stores/pageStore";
import { EmptyMenu } from "./components/EmptyMenu";
import { MenuList } from "./components/MenuList";
import { ActiveSheet } from "./components/sheets/ActiveSheet";
import { useMenuSheet } from "./hooks/useMenuSheet";

/** Has no loading state, because the Editor opens it only after the page has loaded. */
export function MenuScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [sheet, actions] = useMenuSheet();
	const isEmpty = usePageStore(({ content }) => content.menuCategories.length === 0);

	return (
		<Screen>
			<ScreenHeader dismissButton="back">
				<SyncStatusBadge />
				<IconButton
					icon={FileUp}
					label={t("menu.import")}
					onPress={() => navigation.navigate("Import", { kind: "menu" })}
				/>
			</ScreenHeader>
			{isEmpty ? <EmptyMenu actions={actions} /> : <MenuList actions={actions} />}
			{sheet && <ActiveSheet sheet={sheet} actions={actions} />}
		</Screen>
	);
}
