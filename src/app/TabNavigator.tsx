import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { AnalyticsScreen } from "@/features/analytics/AnalyticsScreen";
import { AssistantScreen } from "@/features/assistant/AssistantScreen";
import { DashboardScreen } from "@/features/dashboard/DashboardScreen";
import { EditorScreen } from "@/features/editor/EditorScreen";
import { ThemeScreen } from "@/features/theme/ThemeScreen";
import type { TabRoutes } from "@/lib/routes";
import { useIsGuest } from "@/stores/accountStore";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
	const isGuest = useIsGuest();
	// freezeOnBlur stays off, because quick tab changes can then leave the wrong tab on screen:
	// https://github.com/software-mansion/react-native-screens/issues/4518
	return (
		<Tab.Navigator
			initialRouteName={isGuest ? "Editor" : "Dashboard"}
			backBehavior="initialRoute"
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tab.Screen name="Dashboard" component={DashboardScreen} />
			<Tab.Screen name="Editor" component={EditorScreen} />
			<Tab.Screen name="Theme" component={ThemeScreen} />
			<Tab.Screen name="Analytics" component={AnalyticsScreen} />
			<Tab.Screen name="Assistant" component={AssistantScreen} />
		</Tab.Navigator>
	);
}
