import type { AssistantAction } from "@wijha/domain";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Heading from "lucide-react-native/icons/heading";
import Languages from "lucide-react-native/icons/languages";
import ListPlus from "lucide-react-native/icons/list-plus";
import Palette from "lucide-react-native/icons/palette";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { BlockIcon } from "@/components/page/BlockIcon";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";

export const ACTION_ICONS = {
	addSection: Heading,
	addMenuItems: ListPlus,
	reorder: ArrowUpDown,
	writeBio: PenLine,
	translateBio: Languages,
	applyPreset: Palette,
	translateMissingText: Languages,
};

export function ActionIcon({ action: { type, payload } }: { action: AssistantAction }): ReactNode {
	return (
		<IconTile>
			{type === "addLink" ? (
				<BlockIcon name={payload.linkKind} />
			) : (
				<Icon icon={ACTION_ICONS[type]} />
			)}
		</IconTile>
	);
}
