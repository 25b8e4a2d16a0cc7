import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useSyncExternalStore } from "react";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { SynchronousPortal } from "./SynchronousPortal";

/** Draws a sheet above the navigator. It is hidden while another screen covers the one that opened it. */
export function SheetFrame(props: SheetPanelProps): ReactNode {
	// useIsFocused throws for a sheet that belongs to no screen.
	const navigation = use(NavigationContext);
	const isScreenFocused = useSyncExternalStore(
		(handleChange) => {
			const removeListeners = [
				navigation?.addListener("focus", handleChange),
				navigation?.addListener("blur", handleChange),
			];
			return () => {
				for (const removeListener of removeListeners) removeListener?.();
			};
		},
		() => navigation?.isFocused() ?? true,
	);
	return (
		isScreenFocused && (
			<SynchronousPortal>
				<SheetPanel {...props} />
			</SynchronousPortal>
		)
	);
}
