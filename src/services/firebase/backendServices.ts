import { createMediaStore, type MediaStore } from "../media/mediaStore";
import { type AssistantRepository, createAssistantRepository } from "./assistantRepository";
import { type AuthService, createAuthService } from "./authService";
import { type CallFunction, createFunctionCaller } from "./callFunction";
import type { FirebaseClient } from "./firebaseClient";
import { createPageRepository, type PageRepository } from "./pageRepository";
import {
	createSubscriptionRepository,
	type SubscriptionRepository,
} from "./subscriptionRepository";
import { createUserRepository, type UserRepository } from "./userRepository";

export interface BackendServices {
	auth: AuthService;
	callFunction: CallFunction;
	mediaStore: MediaStore;
	pageRepository: PageRepository;
	userRepository: UserRepository;
	assistantRepository: AssistantRepository;
	subscriptionRepository: SubscriptionRepository;
}

export function createBackendServices({
	auth,
	firestore,
	functions,
}: FirebaseClient): BackendServices {
	const callFunction = createFunctionCaller(functions);
	return {
		auth: createAuthService(auth),
		callFunction,
		mediaStore: createMediaStore(callFunction),
		pageRepository: createPageRepository(firestore),
		userRepository: createUserRepository(firestore),
		assistantRepository: createAssistantRepository(firestore),
		subscriptionRepository: createSubscriptionRepository(firestore),
	};
}
