export const PROJECT_ID = "demo-wijha";
export const API_KEY = "demo-api-key";
export const FUNCTIONS_REGION = "us-central1";

/** `npm run dev:phone` sets EXPO_PUBLIC_DEV_HOST to this computer's address on the local network. */
export const HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? "127.0.0.1";

/** The first three match firebase.dev.json. */
export const PORTS = {
	auth: 9099,
	firestore: 8080,
	functions: 5001,
	publicSite: 4100,
	expo: 8081,
};

export const PUBLIC_BASE_URL = `http://${HOST}:${PORTS.publicSite}`;
export const APP_PREVIEW_URL = `http://localhost:${PORTS.expo}`;
