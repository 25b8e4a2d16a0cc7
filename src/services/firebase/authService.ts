import type { Language } from "@wijha/domain";
import { withTimeout } from "es-toolkit/promise";
import {
	type Auth,
	createUserWithEmailAndPassword,
	onAuthStateChanged,
	sendEmailVerification,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	signOut,
	type Unsubscribe,
} from "firebase/auth";
import { REQUEST_TIMEOUT_MS } from "../requestErrors";

export interface AuthUser {
	uid: string;
	email: string;
}

/** Each request rejects with the SDK's error, or with a TimeoutError after REQUEST_TIMEOUT_MS. */
export interface AuthService {
	/** Signs the new user in and sends a verification email in `language`, without waiting for it. */
	createAccount(email: string, password: string, language: Language): Promise<void>;
	signInWithPassword(email: string, password: string): Promise<void>;
	signInWithCustomToken(token: string): Promise<void>;
	signOut(): Promise<void>;
	/** Calls onAuthUser once the stored sign-in is restored, and after every change. */
	subscribeToAuthUser(onAuthUser: (authUser: AuthUser | null) => void): Unsubscribe;
}

export function createAuthService(auth: Auth): AuthService {
	return {
		createAccount: (email, password, language) =>
			sendAuthRequest(async () => {
				const { user } = await createUserWithEmailAndPassword(auth, email, password);
				auth.languageCode = language;
				sendEmailVerification(user).catch((error: unknown) =>
					console.warn("sendEmailVerification failed", error),
				);
			}),
		signInWithPassword: (email, password) =>
			sendAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
		signInWithCustomToken: (token) => sendAuthRequest(() => signInWithCustomToken(auth, token)),
		signOut: () => sendAuthRequest(() => signOut(auth)),
		subscribeToAuthUser: (onAuthUser) =>
			onAuthStateChanged(auth, (user) =>
				onAuthUser(user && { uid: user.uid, email: user.email ?? "" }),
			),
	};
}

async function sendAuthRequest(sendRequest: () => Promise<unknown>): Promise<void> {
	await withTimeout(sendRequest, REQUEST_TIMEOUT_MS);
}
