import type { TextDirection } from "@wijha/domain";
import { createContext, type ReactNode, use } from "react";
import { View, type ViewProps } from "react-native";

const DirectionContext = createContext<TextDirection>("ltr");

export function useLayoutDirection(): TextDirection {
	return use(DirectionContext);
}

/** Lays its children out in `direction`. Unlike I18nManager.forceRTL, it needs no restart and can be nested. */
export function DirectionScope({
	direction,
	style,
	...viewProps
}: ViewProps & { direction: TextDirection }): ReactNode {
	// react-native-web resolves start and end from the `dir` attribute, which native views ignore.
	const attributes = { ...viewProps, dir: direction };
	return (
		<DirectionContext value={direction}>
			<View {...attributes} style={[style, { direction }]} />
		</DirectionContext>
	);
}
