import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PlanLimitName, ThemeFields } from "@wijha/domain";

export type TabRoutes = {
	Dashboard: undefined;
	/** `sheet` or `blockId` names a sheet to open with the tab. */
	Editor: { sheet?: "profile" | "add"; blockId?: string } | undefined;
	Theme: undefined;
	Analytics: undefined;
	/** `request` makes the assistant start that request when the tab opens. */
	Assistant: { request?: "translateMissingText" } | undefined;
};

export type StackRoutes = {
	Welcome: undefined;
	CreateAccount: undefined;
	SignIn: { email?: string } | undefined;
	SignInWithCode: { email: string };
	ForgotPassword: { email: string };
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	Menu: undefined;
	Import: { kind: "menu" | "links" };
	/** `themeFields` are unsaved values that replace the page's own. */
	Preview: { themeFields: Partial<ThemeFields> } | undefined;
	Share: undefined;
	/** `limit` is the plan limit that led the user here. */
	Plans: { limit?: PlanLimitName } | undefined;
	Settings: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
	StackRoutes,
	Route
>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackRoutes {}
	}
}
