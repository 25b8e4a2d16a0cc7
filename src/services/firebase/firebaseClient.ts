import AsyncStorage from "@react-native-async-storage/async-storage";
import { type FirebaseOptions, initializeApp } from "firebase/app";
import {
	type Auth,
	getReactNativePersistence,
	initializeAuth,
	type Persistence,
} from "firebase/auth";
import { type Firestore, getFirestore } from "firebase/firestore";
import { type Functions, getFunctions } from "firebase/functions";

/** The SDK instances of one Firebase app, so Firestore and Functions see the signed-in user. */
export interface FirebaseClient {
	auth: Auth;
	firestore: Firestore;
	functions: Functions;
}

export function createFirebaseClient(
	options: FirebaseOptions,
	functionsRegion: string,
	persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
	const app = initializeApp(options);
	return {
		auth: initializeAuth(app, { persistence }),
		firestore: getFirestore(app),
		functions: getFunctions(app, functionsRegion),
	};
}
