/**
 * Opens the system share sheet, or copies the URL where there is none. Android's in-app browsers
 * have neither `navigator.share` nor permission for the Clipboard API, but allow `execCommand`.
 */
export const SHARE_SCRIPT = `
	document.querySelector("#share").addEventListener("click", (event) => {
		const { url } = event.currentTarget.dataset;
		if (navigator.share) return navigator.share({ title: document.title, url }).catch(() => {});

		const text = document.body.appendChild(document.createElement("span"));
		text.append(url);
		getSelection().selectAllChildren(text);
		const toast = document.querySelector("#toast");
		toast.hidden = !document.execCommand("copy");
		text.remove();
		setTimeout(() => toast.hidden = true, 2500);
	});
`;
