import { createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import type { Language, PageContent, Plan } from "@wijha/domain";
import { createTestContent, createTestUser } from "@wijha/domain/test";
import type { ComponentType } from "react";
import { AppProviders } from "@/app/AppProviders";
import type { StackRoutes } from "@/lib/routes";
import type { Services } from "@/services/services";
import { useAccountStore } from "@/stores/accountStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";
import { setAppLanguage } from "@/stores/settingsStore";
import { createTestServices } from "./testServices";

const ROUTE_NAMES: (keyof StackRoutes)[] = [
	"Welcome",
	"CreateAccount",
	"SignIn",
	"SignInWithCode",
	"ForgotPassword",
	"Tabs",
	"Menu",
	"Import",
	"Preview",
	"Share",
	"Plans",
	"Settings",
];
const Stack = createNativeStackNavigator();

export interface ScreenOptions {
	session?: "signedIn" | "guest" | "signedOut";
	plan?: Plan;
	language?: Language;
	isOnline?: boolean;
	content?: PageContent;
	pageState?: Partial<ReturnType<typeof usePageStore.getState>>;
	services?: Partial<Services>;
	params?: object;
}

/** Renders Screen in the app's providers as the route "ScreenUnderTest", above "Tabs". Every other route is empty. */
export async function renderScreen(
	Screen: ComponentType<never>,
	{
		session = "signedIn",
		plan = "free",
		language = "en",
		isOnline = true,
		content = createTestContent(),
		pageState,
		services: serviceOverrides,
		params,
	}: ScreenOptions = {},
) {
	const user = createTestUser({ plan });
	useAccountStore.setState(
		session === "signedIn"
			? { session: { status: session, uid: user.authSubject, email: user.email }, user }
			: { session: { status: session } },
	);
	usePageStore.setState({ loadStatus: "ready", content, ...pageState });
	useConnectionStore.setState({ isOnline });
	setAppLanguage(language);

	const services = createTestServices(serviceOverrides);
	const navigationRef = createNavigationContainerRef<StackRoutes>();
	await render(
		<AppProviders
			services={services}
			navigationProps={{
				ref: navigationRef,
				initialState: { routes: [{ name: "Tabs" }, { name: "ScreenUnderTest", params }] },
			}}
		>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name="ScreenUnderTest" component={Screen} />
				{ROUTE_NAMES.map((name) => (
					<Stack.Screen key={name} name={name} component={EmptyScreen} />
				))}
			</Stack.Navigator>
		</AppProviders>,
	);
	return { services, navigationRef, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

export function getPageContent(): PageContent {
	return usePageStore.getState().content;
}

function EmptyScreen() {
	return null;
}
