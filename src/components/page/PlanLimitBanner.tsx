import { useNavigation } from "@react-navigation/native";
import type { PlanLimitName } from "@wijha/domain";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";

interface PlanLimitBannerProps {
	message: string;
	limit: PlanLimitName | undefined;
}

/** Says that the plan hides content, and opens Plans at `limit`. */
export function PlanLimitBanner({ message, limit }: PlanLimitBannerProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Banner
			tone="warning"
			icon={Lock}
			message={message}
			action={{
				label: t("editor.overPlan.action"),
				onPress: () => navigation.navigate("Plans", { limit }),
			}}
		/>
	);
}
