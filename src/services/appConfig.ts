import { baseUrlSchema, parseEnvironment } from "@wijha/domain";
import * as z from "zod";

const appConfigSchema = z
	.object({
		EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
		EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
		EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
		EXPO_PUBLIC_FUNCTIONS_REGION: z.string().min(1),
		EXPO_PUBLIC_BASE_URL: baseUrlSchema,
	})
	.transform((variables) => ({
		firebaseOptions: {
			apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
			projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
			appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
		},
		functionsRegion: variables.EXPO_PUBLIC_FUNCTIONS_REGION,
		publicBaseUrl: variables.EXPO_PUBLIC_BASE_URL,
	}));

export function readAppConfig(): z.infer<typeof appConfigSchema> {
	// Expo inlines a variable only where it is written out as process.env.NAME.
	return parseEnvironment(appConfigSchema, {
		EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
		EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
		EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
		EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
		EXPO_PUBLIC_BASE_URL: process.env.EXPO_PUBLIC_BASE_URL,
	});
}
