import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { SyncStatusBadge } from "@/components/page/SyncStatusBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { usePageStore } from "@/stores/pageStore";
import { RADII, SIZES } from "@/theme";
import { EmptyMenu } from "./components/EmptyMenu";
import { MenuList } from "./components/MenuList";
import { ActiveSheet } from "./components/sheets/ActiveSheet";
import { useMenuSheet } from "./hooks/useMenuSheet";

export function MenuScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [sheet, actions] = useMenuSheet();
	const isReady = usePageStore(({ loadStatus }) => loadStatus === "ready");
	const isEmpty = usePageStore(({ content }) => content.menuCategories.length === 0);

	return (
		<Screen>
			<ScreenHeader dismissButton="back">
				{isReady && (
					<>
						<SyncStatusBadge />
						<IconButton
							icon={FileUp}
							label={t("menu.import")}
							onPress={() => navigation.navigate("Import", { kind: "menu" })}
						/>
					</>
				)}
			</ScreenHeader>
			<PageLoadBoundary skeleton={<MenuSkeleton />}>
				{isEmpty ? <EmptyMenu actions={actions} /> : <MenuList actions={actions} />}
				{sheet && <ActiveSheet sheet={sheet} actions={actions} />}
			</PageLoadBoundary>
		</Screen>
	);
}

function MenuSkeleton(): ReactNode {
	return (
		<>
			<SkeletonBlock height={42} width={120} borderRadius={RADII.tile} />
			<SkeletonBlock height={SIZES.headerButton} borderRadius={RADII.control} />
			<SkeletonBlock height={28} width={140} borderRadius={RADII.tile} />
			<SkeletonBlock height={238} />
			<SkeletonBlock height={28} width={110} borderRadius={RADII.tile} />
			<SkeletonBlock height={176} />
		</>
	);
}
