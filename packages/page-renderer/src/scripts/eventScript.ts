const VIEW_SESSION_MS = 30 * 60 * 1000;

/**
 * Reports the view and each tap by beacon, so that navigation never waits for the server.
 * The server counts each id once, so reusing the view's id makes one view of a 30-minute session.
 * Reading storage blocks the main thread, so the view is sent after the page has loaded.
 * Blocked storage throws, and each load is then a new view. `crypto.randomUUID` would need https.
 */
export const EVENT_SCRIPT = `
	const { handle, eventsUrl } = document.querySelector("main").dataset;

	function createId() {
		const bytes = crypto.getRandomValues(new Uint8Array(16));
		return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
	}

	function getViewId() {
		const key = "view:" + handle;
		const id = createId();
		try {
			const [storedId, storedTime] = (localStorage.getItem(key) || "").split(":");
			if (Math.abs(Date.now() - storedTime) < ${VIEW_SESSION_MS}) return storedId;
			localStorage.setItem(key, id + ":" + Date.now());
		} catch {}
		return id;
	}

	function sendEvent(kind, id, blockId) {
		const referrer = document.referrer && new URL(document.referrer).hostname;
		navigator.sendBeacon(eventsUrl, JSON.stringify({
			id,
			handle,
			kind,
			blockId,
			lang: document.documentElement.lang,
			referrer: referrer !== location.hostname && referrer || undefined,
			source: new URL(location).searchParams.get("s") || undefined
		}));
	}

	function handleClick(event) {
		const link = event.target.closest("[data-block]");
		if (link && event.button < 2) sendEvent("click", createId(), link.dataset.block);
	}

	document.addEventListener("click", handleClick);
	document.addEventListener("auxclick", handleClick);
	addEventListener("load", () => setTimeout(() => sendEvent("view", getViewId())));
`;
