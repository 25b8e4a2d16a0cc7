import type { LocalizedText } from "@wijha/domain";
import type { IconName } from "../../interfaceIcons";

export interface Article {
	title: LocalizedText;
	summary: LocalizedText;
	sections: { iconName?: IconName; heading: LocalizedText; text: LocalizedText }[];
}
