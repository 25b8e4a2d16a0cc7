import type { ReactNode } from "react";
import { WebView, type WebViewNavigation } from "react-native-webview";
import type { HtmlViewProps } from "./deviceServices";

export function NativeHtmlView({
	html,
	accessibilityLabel,
	onLinkPress,
}: HtmlViewProps): ReactNode {
	function handleNavigationRequest({ url }: WebViewNavigation): boolean {
		// `html` and its fragment links load as about:blank.
		if (url.startsWith("about:")) return true;
		onLinkPress(url);
		return false;
	}

	return (
		<WebView
			accessibilityLabel={accessibilityLabel}
			source={{ html }}
			originWhitelist={["*"]}
			onShouldStartLoadWithRequest={handleNavigationRequest}
			allowsLinkPreview={false}
			style={{ backgroundColor: "transparent" }}
		/>
	);
}
