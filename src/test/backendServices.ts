import type { BackendServices } from "@/services/firebase/backendServices";
import { createMemoryMediaStore } from "../../dev/services/memoryMediaStore";

export function createTestBackendServices(): BackendServices {
	return {
		auth: createServiceMock(),
		callFunction: jest.fn((name) =>
			Promise.reject(new Error(`callFunction has no mock implementation for ${name}`)),
		),
		mediaStore: createMemoryMediaStore(),
		pageRepository: createServiceMock(),
		userRepository: createServiceMock(),
		assistantRepository: createServiceMock(),
		subscriptionRepository: createServiceMock(),
	};
}

/** Every method is a jest.fn(). A `subscribe…` method returns an unsubscribe function, and the others resolve. */
function createServiceMock<Service>(): Service {
	const methods: Record<string | symbol, unknown> = {};
	return new Proxy(methods, {
		get: (_methods, name) => {
			// `await` and React probe objects for these keys.
			if (typeof name === "symbol" || name === "then" || name === "$$typeof") return undefined;
			methods[name] ??= name.startsWith("subscribe")
				? jest.fn(() => jest.fn())
				: jest.fn(() => Promise.resolve());
			return methods[name];
		},
	}) as Service;
}
