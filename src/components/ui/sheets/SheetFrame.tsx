import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { SynchronousPortal } from "./SynchronousPortal";

/** Draws a sheet above the navigator. It is hidden while another screen covers the one that opened it. */
export function SheetFrame(props: SheetPanelProps): ReactNode {
	const isScreenFocused = useIsFocused();
	return (
		isScreenFocused && (
			<SynchronousPortal>
				<SheetPanel {...props} />
			</SynchronousPortal>
		)
	);
}
