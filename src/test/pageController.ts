import { IN_MEMORY_PAGE_CONTROLLER, setPageController } from "@/stores/pageStore";

/** Replaces the page actions that need a session with jest.fn()s. `dispatchEdits` and `flushEdits` still work. */
export function mockPageController() {
	const controller = {
		...IN_MEMORY_PAGE_CONTROLLER,
		resumeSync: jest.fn(),
		recordPublication: jest.fn(),
		retryRejectedEdit: jest.fn(),
		discardRejectedEdit: jest.fn(),
		addGuestDraft: jest.fn(),
		discardGuestDraft: jest.fn(),
	};
	setPageController(controller);
	return controller;
}
