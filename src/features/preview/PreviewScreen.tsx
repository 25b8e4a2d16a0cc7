import { resolvePageTheme, type ThemeFields } from "@wijha/domain";
import Eye from "lucide-react-native/icons/eye";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EditingLanguageToggle } from "@/components/page/EditingLanguageToggle";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { useOpenUrl } from "@/components/page/useOpenUrl";
import { usePublicContent } from "@/components/page/usePublicContent";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useBottomInset } from "@/components/ui/useBottomInset";
import type { StackScreenProps } from "@/lib/routes";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import { usePreviewHtml } from "./hooks/usePreviewHtml";

export function PreviewScreen({ navigation, route }: StackScreenProps<"Preview">): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isPublished = usePageStore(({ publication }) => publication.status === "published");
	const themeFields = route.params?.themeFields;
	return (
		<Screen>
			<ScreenHeader dismissButton="close">
				<View style={styles.languageToggle}>
					<EditingLanguageToggle />
				</View>
				<IconButton
					icon={Share}
					label={t(isPublished ? "preview.share" : "preview.publish")}
					onPress={() => navigation.navigate("Share")}
				/>
			</ScreenHeader>
			{themeFields && (
				<View style={styles.notice}>
					<Banner icon={Eye} message={t("preview.unsavedTheme")} />
				</View>
			)}
			<PageLoadBoundary skeleton={<PageSkeleton />}>
				<RenderedPage themeFields={themeFields} />
			</PageLoadBoundary>
		</Screen>
	);
}

function RenderedPage({
	themeFields,
}: {
	themeFields: Partial<ThemeFields> | undefined;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { HtmlView } = useServices();
	const bottomInset = useBottomInset();
	const openUrl = useOpenUrl();
	const language = useSettingsStore((settings) => settings.editingLanguage);
	const content = usePublicContent();
	const page = { ...content.page, ...themeFields };
	const html = usePreviewHtml({ ...content, page }, language);

	if (html === undefined) {
		return (
			<Skeleton style={styles.skeleton}>
				<PageSkeleton />
			</Skeleton>
		);
	}
	return (
		<View
			style={[
				styles.frame,
				{ paddingBottom: bottomInset, backgroundColor: resolvePageTheme(page).bgColor },
			]}
		>
			<HtmlView html={html} accessibilityLabel={t("preview.pageLabel")} onLinkPress={openUrl} />
		</View>
	);
}

function PageSkeleton(): ReactNode {
	const styles = useStyles();
	return (
		<>
			<View style={styles.skeletonHeader}>
				<SkeletonBlock height={106} width={106} borderRadius={RADII.full} />
				<SkeletonBlock height={28} width="50%" />
				<SkeletonBlock height={16} width="80%" />
			</View>
			<SkeletonBlock height={58} />
			<SkeletonBlock height={58} />
			<SkeletonBlock height={58} />
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	languageToggle: { flex: 1 },
	notice: { paddingHorizontal: SIZES.screenMargin, paddingBottom: 12 },
	frame: {
		flex: 1,
		overflow: "hidden",
		borderTopStartRadius: RADII.sheet,
		borderTopEndRadius: RADII.sheet,
		boxShadow: `0px 0px 0px 1px ${colors.border}`,
	},
	skeleton: { paddingHorizontal: SIZES.screenMargin },
	skeletonHeader: { alignItems: "center", gap: 14, paddingTop: 48, paddingBottom: 16 },
}));
