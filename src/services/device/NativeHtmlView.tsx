import { type ReactNode, useReducer } from "react";
import { WebView, type WebViewNavigation } from "react-native-webview";
import type { HtmlViewProps } from "./deviceServices";

/** UIScrollView's normal rate. The library's default of 0 stops a flick at once, and Android accepts only a number. */
const SCROLL_DECELERATION_RATE = 0.998;

export function NativeHtmlView({
	html,
	accessibilityLabel,
	onLinkPress,
}: HtmlViewProps): ReactNode {
	// The system can end the web view's process in the background, which leaves the view blank until it is remounted.
	const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);

	function handleNavigationRequest({ url }: WebViewNavigation): boolean {
		// `html` and its fragment links load as about:blank.
		if (url.startsWith("about:")) return true;
		onLinkPress(url);
		return false;
	}

	return (
		<WebView
			key={mountCount}
			accessibilityLabel={accessibilityLabel}
			source={{ html }}
			originWhitelist={["*"]}
			onShouldStartLoadWithRequest={handleNavigationRequest}
			onContentProcessDidTerminate={remountWebView}
			onRenderProcessGone={remountWebView}
			allowsLinkPreview={false}
			decelerationRate={SCROLL_DECELERATION_RATE}
			style={{ backgroundColor: "transparent" }}
		/>
	);
}
