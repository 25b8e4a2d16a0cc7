import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { AccountPrompts } from "@/features/auth/AccountPrompts";
import { CreateAccountScreen } from "@/features/auth/CreateAccountScreen";
import { ForgotPasswordScreen } from "@/features/auth/ForgotPasswordScreen";
import { SignInScreen } from "@/features/auth/SignInScreen";
import { SignInWithCodeScreen } from "@/features/auth/SignInWithCodeScreen";
import { WelcomeScreen } from "@/features/auth/WelcomeScreen";
import { ImportScreen } from "@/features/import/ImportScreen";
import { MenuScreen } from "@/features/menu/MenuScreen";
import { useEntitlementSync } from "@/features/plans/hooks/useEntitlementSync";
import { PlansScreen } from "@/features/plans/PlansScreen";
import { PreviewScreen } from "@/features/preview/PreviewScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { ShareScreen } from "@/features/share/ShareScreen";
import type { StackRoutes } from "@/lib/routes";
import { useAccountStore } from "@/stores/accountStore";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
	const sessionStatus = useAccountStore(({ session }) => session.status);
	useEntitlementSync();

	// A changed navigationKey removes a group's open screens, so signing in or out starts from the first screen.
	return (
		<>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				{sessionStatus === "signedOut" ? (
					<Stack.Screen name="Welcome" component={WelcomeScreen} />
				) : (
					<Stack.Group navigationKey={sessionStatus}>
						<Stack.Screen name="Tabs" component={TabNavigator} />
						<Stack.Screen name="Menu" component={MenuScreen} />
						<Stack.Screen name="Settings" component={SettingsScreen} />
						{/* A native modal would cover the sheets, which are drawn in the root view. */}
						<Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
							<Stack.Screen name="Import" component={ImportScreen} />
							<Stack.Screen name="Preview" component={PreviewScreen} />
							<Stack.Screen name="Share" component={ShareScreen} />
							<Stack.Screen name="Plans" component={PlansScreen} />
						</Stack.Group>
					</Stack.Group>
				)}
				{sessionStatus !== "signedIn" && (
					<Stack.Group navigationKey={sessionStatus}>
						<Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
						<Stack.Screen name="SignIn" component={SignInScreen} />
						<Stack.Screen name="SignInWithCode" component={SignInWithCodeScreen} />
						<Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
					</Stack.Group>
				)}
			</Stack.Navigator>
			{sessionStatus === "signedIn" && <AccountPrompts />}
		</>
	);
}
