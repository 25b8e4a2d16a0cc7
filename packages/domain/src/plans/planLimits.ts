import * as z from "zod";

/** From the lowest plan to the highest. */
export const PLANS = ["free", "starter", "pro"] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export interface PlanLimits {
	links: number;
	sections: number;
	menuCategories: number;
	menuItems: number;
	analyticsDays: number;
	assistantRequests: number;
	customTheme: boolean;
	badgeRemoval: boolean;
}
export type PlanLimitName = keyof PlanLimits;

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
	free: {
		links: 5,
		sections: 2,
		menuCategories: 1,
		menuItems: 10,
		analyticsDays: 7,
		assistantRequests: 5,
		customTheme: false,
		badgeRemoval: false,
	},
	starter: {
		links: 25,
		sections: 10,
		menuCategories: Infinity,
		menuItems: 50,
		analyticsDays: 30,
		assistantRequests: 50,
		customTheme: true,
		badgeRemoval: false,
	},
	pro: {
		links: Infinity,
		sections: Infinity,
		menuCategories: Infinity,
		menuItems: Infinity,
		analyticsDays: 365,
		assistantRequests: 300,
		customTheme: true,
		badgeRemoval: true,
	},
};

/** Returns the plan that applies at `now`. A null planExpiresAt never expires. */
export function getEffectivePlan(
	user: { plan: Plan; planExpiresAt: Date | null },
	now: Date,
): Plan {
	return user.planExpiresAt !== null && user.planExpiresAt <= now ? "free" : user.plan;
}
