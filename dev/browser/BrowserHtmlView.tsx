import type { ReactNode, SyntheticEvent } from "react";
import type { HtmlViewProps } from "@/services/device/deviceServices";

export function BrowserHtmlView({
	html,
	accessibilityLabel,
	onLinkPress,
}: HtmlViewProps): ReactNode {
	function handleLoad({
		currentTarget: { contentDocument, contentWindow },
	}: SyntheticEvent<HTMLIFrameElement>): void {
		contentDocument?.addEventListener("click", (event) => {
			const href = (event.target as Element).closest("a")?.getAttribute("href");
			if (!href || event.defaultPrevented) return;
			event.preventDefault();
			// A srcdoc frame resolves a fragment link against its parent's URL.
			if (href.startsWith("#")) contentWindow?.location.replace(`about:srcdoc${href}`);
			else onLinkPress(href);
		});
	}

	return (
		<iframe
			title={accessibilityLabel}
			srcDoc={html}
			onLoad={handleLoad}
			style={{ flex: 1, border: 0 }}
		/>
	);
}
