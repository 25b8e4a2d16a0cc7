import type { Language } from "@wijha/domain";
import { withTimeout } from "es-toolkit/promise";
import {
	type Auth,
	createUserWithEmailAndPassword,
	EmailAuthProvider,
	onAuthStateChanged,
	reauthenticateWithCredential,
	reload,
	sendEmailVerification,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	signOut,
	type Unsubscribe,
	type User,
	updatePassword,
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
	/** Renews the sign-in time of the current user. */
	reauthenticate(password: string): Promise<void>;
	/** Requires a recent sign-in, and signs the user's other devices out. */
	updatePassword(newPassword: string): Promise<void>;
	sendVerificationEmail(language: Language): Promise<void>;
	/** Reads the current user from the server. The SDK signs out when the session is revoked or the user is deleted. */
	reloadUser(): Promise<{ isEmailVerified: boolean }>;
	signOut(): Promise<void>;
	/** Calls onAuthUser once the stored sign-in is restored, and after every change. */
	subscribeToAuthUser(onAuthUser: (authUser: AuthUser | null) => void): Unsubscribe;
}

export function createAuthService(auth: Auth): AuthService {
	async function getCurrentUser(): Promise<User> {
		// The app shows its stored session before the SDK has restored the user.
		await auth.authStateReady();
		if (!auth.currentUser) throw new Error("auth.currentUser is null");
		return auth.currentUser;
	}

	async function sendVerificationEmail(language: Language): Promise<void> {
		auth.languageCode = language;
		await sendEmailVerification(await getCurrentUser());
	}

	return {
		createAccount: (email, password, language) =>
			sendAuthRequest(async () => {
				await createUserWithEmailAndPassword(auth, email, password);
				sendVerificationEmail(language).catch((error: unknown) =>
					console.warn("sendEmailVerification failed", error),
				);
			}),
		signInWithPassword: (email, password) =>
			sendAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
		signInWithCustomToken: (token) => sendAuthRequest(() => signInWithCustomToken(auth, token)),
		reauthenticate: (password) =>
			sendAuthRequest(async () => {
				const user = await getCurrentUser();
				const credential = EmailAuthProvider.credential(user.email ?? "", password);
				await reauthenticateWithCredential(user, credential);
			}),
		updatePassword: (newPassword) =>
			sendAuthRequest(async () => updatePassword(await getCurrentUser(), newPassword)),
		sendVerificationEmail: (language) => sendAuthRequest(() => sendVerificationEmail(language)),
		reloadUser: async () => {
			await sendAuthRequest(async () => reload(await getCurrentUser()));
			return { isEmailVerified: (await getCurrentUser()).emailVerified };
		},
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
