import {
	applyPageEdit,
	applyPlanLimits,
	createPageFieldsEdit,
	getPresetFields,
} from "@wijha/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Icon } from "@/components/ui/Icon";
import { usePlan } from "@/stores/accountStore";
import type { DetailsProps } from "./detailsProps";

/** The screen margins, the card's padding and the arrow. */
const RESERVED_WIDTH = 102;
const THUMBNAIL_ASPECT_RATIO = 1.15;

/** Shows the owner's page before and after the preset. */
export function PresetDetails({ payload, language }: DetailsProps<"applyPreset">): ReactNode {
	const plan = usePlan();
	const content = applyPlanLimits(useFocusedPageContent(), plan);
	const contentWithPreset = applyPageEdit(
		content,
		createPageFieldsEdit(getPresetFields(payload.themeId)),
	);
	const width = (useWindowDimensions().width - RESERVED_WIDTH) / 2;
	const thumbnailProps = { language, width, height: width / THUMBNAIL_ASPECT_RATIO };
	return (
		<View style={styles.row}>
			<PageThumbnail content={content} {...thumbnailProps} />
			<Icon icon={ChevronRight} size={18} color="textSecondary" />
			<PageThumbnail content={contentWithPreset} {...thumbnailProps} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
