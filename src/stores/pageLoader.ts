import { noop } from "es-toolkit";
import { shallow } from "zustand/vanilla/shallow";
import type { CrashReporter } from "@/services/crashReporter";
import { useAccountStore } from "./accountStore";
import { IN_MEMORY_PAGE_CONTROLLER, setPageController, usePageStore } from "./pageStore";
import type { OpenPage } from "./sync/pageController";
import { reuseIfEqual } from "./sync/reuseUnchangedContent";

/** Identifies the latest call of loadPage, so a slower, earlier one never reaches the stores. */
let currentLoadId = 0;
let currentPage: OpenPage | undefined;
/** Pages open and close one after another, because two of them can use the same stored record. */
let lastOperation = Promise.resolve();

/** Closes the current page, then connects the stores to the one that openPage returns. */
export function loadPage(
	openPage: (onChange: () => void) => Promise<OpenPage>,
	crashReporter: CrashReporter,
): void {
	unloadPage();
	const loadId = currentLoadId;

	async function connectPage(): Promise<void> {
		const page = await openPage(copyPageToStores);
		if (loadId !== currentLoadId) return page.close();
		currentPage = page;
		setPageController(page);
		copyPageToStores();
	}

	function handleFailure(error: unknown): void {
		crashReporter.reportError(error);
		if (loadId !== currentLoadId) return;
		const resumeSync = (): void => loadPage(openPage, crashReporter);
		setPageController({ ...IN_MEMORY_PAGE_CONTROLLER, resumeSync });
		usePageStore.setState({ loadStatus: "failed" });
	}

	enqueueStorageOperation(connectPage).catch(handleFailure);
}

/** Empties the stores at once and closes the page. */
export function unloadPage(): void {
	lastOperation = Promise.all([lastOperation, currentPage?.close()]).then(noop);
	currentLoadId += 1;
	currentPage = undefined;
	setPageController(IN_MEMORY_PAGE_CONTROLLER);
	usePageStore.setState(usePageStore.getInitialState());
	useAccountStore.setState({ user: null });
}

/** Runs `operation` after the unloaded page's last write, and before the next page opens. */
export function enqueueStorageOperation(operation: () => Promise<void>): Promise<void> {
	const result = lastOperation.then(operation);
	// The caller handles a failure, which must not reach later operations.
	lastOperation = result.catch(noop);
	return result;
}

function copyPageToStores(): void {
	if (!currentPage) return;
	const user = currentPage.getUser();
	const previousState = usePageStore.getState();
	const { publication, rejectedDocumentIds, rejectionReasons, ...fields } =
		currentPage.getPageState();
	const state = {
		...fields,
		publication: reuseIfEqual(previousState.publication, publication),
		rejectedDocumentIds: reuseIfEqual(previousState.rejectedDocumentIds, rejectedDocumentIds),
		rejectionReasons: reuseIfEqual(previousState.rejectionReasons, rejectionReasons),
	};
	if (user !== useAccountStore.getState().user) useAccountStore.setState({ user });
	if (!shallow(previousState, state)) usePageStore.setState(state);
}
