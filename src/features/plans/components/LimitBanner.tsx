import { PLAN_LIMITS, type PlanLimitName } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { usePlan } from "@/stores/accountStore";

/** Says which limit of the current plan led the user to Plans. */
export function LimitBanner({ limit }: { limit: PlanLimitName }): ReactNode {
	const { t } = useTranslation();
	const plan = usePlan();
	return (
		<Banner
			message={t(`plans.limitReached.${limit}`, {
				planName: t(`plans.names.${plan}`),
				limit: PLAN_LIMITS[plan][limit],
			})}
		/>
	);
}
