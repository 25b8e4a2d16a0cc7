import { useNavigation } from "@react-navigation/native";
import type { Language } from "@wijha/domain";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PageLoadBoundary } from "@/components/page/PageLoadBoundary";
import { SyncStatusBadge } from "@/components/page/SyncStatusBadge";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { RADII, SIZES } from "@/theme";
import { BadgeSetting } from "./components/BadgeSetting";
import { ButtonStylePicker } from "./components/ButtonStylePicker";
import { ColorsPanel } from "./components/ColorsPanel";
import { FontsPanel } from "./components/FontsPanel";
import { MiniPreview } from "./components/MiniPreview";
import { PresetGrid, PresetGridSkeleton } from "./components/PresetGrid";
import { PreviewLanguageButton } from "./components/PreviewLanguageButton";
import { TrialBar } from "./components/TrialBar";
import { type ThemeEditor, useThemeEditor } from "./hooks/useThemeEditor";

const PANEL_IDS = ["presets", "colors", "buttons", "fonts"] as const;
/** The approximate height of the header, the segmented control and the tab bar. */
const CONTROLS_HEIGHT = 230;

export function ThemeScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const editor = useThemeEditor();
	const { trialFields } = editor;
	const isLoaded = usePageStore(({ loadStatus }) => loadStatus === "ready");
	// The mini preview stays in view while the options scroll, and the two share the free height.
	const previewHeight = (useWindowDimensions().height - CONTROLS_HEIGHT) / 2;
	return (
		<Screen>
			<ScreenHeader title={t("common.tabs.Theme")}>
				{isLoaded && !trialFields && <SyncStatusBadge />}
				<IconButton
					icon={Eye}
					label={t("theme.preview")}
					onPress={() =>
						navigation.navigate("Preview", trialFields && { themeFields: trialFields })
					}
				/>
			</ScreenHeader>
			<PageLoadBoundary
				skeleton={
					<>
						<SkeletonBlock height={previewHeight} borderRadius={RADII.sheet} />
						<SkeletonBlock height={SIZES.headerButton} />
						<PresetGridSkeleton />
					</>
				}
			>
				<ThemeControls editor={editor} previewHeight={previewHeight} />
			</PageLoadBoundary>
		</Screen>
	);
}

function ThemeControls({
	editor,
	previewHeight,
}: {
	editor: ThemeEditor;
	previewHeight: number;
}): ReactNode {
	const { t } = useTranslation();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const [selectedLanguage, setSelectedLanguage] = useState<Language>();
	const [panelId, setPanelId] = useState<(typeof PANEL_IDS)[number]>("presets");
	const language = selectedLanguage ?? editingLanguage;
	const { page } = editor.content;
	const isPanelLocked = !editor.canCustomize && (panelId === "colors" || panelId === "fonts");
	return (
		<>
			<View style={styles.pinned}>
				<MiniPreview content={editor.content} language={language} height={previewHeight}>
					<PreviewLanguageButton language={language} onChange={setSelectedLanguage} />
				</MiniPreview>
				<SegmentedControl
					label={t("theme.panel")}
					options={PANEL_IDS.map((id) => ({ value: id, label: t(`theme.panels.${id}`) }))}
					value={panelId}
					onChange={setPanelId}
				/>
			</View>
			<ScrollBody key={panelId} contentContainerStyle={styles.panel}>
				{isPanelLocked && (
					<View style={styles.lockNotice}>
						<Badge icon={Lock} label={t("theme.trial.invitation")} />
					</View>
				)}
				{panelId === "presets" && (
					<PresetGrid selectedId={page.themeId} onSelect={editor.selectPreset} />
				)}
				{panelId === "colors" && <ColorsPanel editor={editor} previewLanguage={language} />}
				{panelId === "buttons" && (
					<ButtonStylePicker theme={editor.theme} onSelect={editor.selectButtonStyle} />
				)}
				{panelId === "fonts" && (
					<FontsPanel editor={editor} onPreviewLanguageChange={setSelectedLanguage} />
				)}
				<BadgeSetting isBadgeHidden={page.hideBadge} />
			</ScrollBody>
			{editor.canUndoPreset && panelId === "presets" && (
				<View style={styles.undoNotice}>
					<Banner
						message={t("theme.customValuesReplaced")}
						action={{ label: t("common.undo"), onPress: editor.undoPreset }}
					/>
				</View>
			)}
			{editor.trialFields && <TrialBar editor={editor} />}
		</>
	);
}

const styles = StyleSheet.create({
	pinned: { gap: 12, paddingHorizontal: SIZES.screenMargin, paddingBottom: 6 },
	panel: { gap: 12, paddingTop: 8 },
	lockNotice: { flexDirection: "row", justifyContent: "center" },
	undoNotice: { paddingHorizontal: SIZES.screenMargin, paddingVertical: 8 },
});
