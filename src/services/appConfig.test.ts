import { readAppConfig } from "./appConfig";

const VARIABLES = {
	EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
	EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project-id",
	EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
	EXPO_PUBLIC_FUNCTIONS_REGION: "me-central2",
	EXPO_PUBLIC_BASE_URL: "https://wijha.example",
};

afterEach(() => jest.restoreAllMocks());

describe("readAppConfig", () => {
	it("reads each setting from its variable", () => {
		jest.replaceProperty(process, "env", VARIABLES);
		expect(readAppConfig()).toEqual({
			firebaseOptions: { apiKey: "api-key", projectId: "project-id", appId: "app-id" },
			functionsRegion: "me-central2",
			publicBaseUrl: "https://wijha.example",
		});
	});

	it.each(Object.keys(VARIABLES))("names %s when it is missing", (variableName) => {
		jest.replaceProperty(process, "env", { ...VARIABLES, [variableName]: undefined });
		expect(readAppConfig).toThrow(variableName);
	});
});
