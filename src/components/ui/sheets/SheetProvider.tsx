import { PortalProvider } from "@gorhom/portal";
import { type ReactNode, useEffect, useId } from "react";
import { View } from "react-native";
import { create } from "zustand";

/** The ids of the open sheets, from the bottom one to the top one. */
const useOpenSheetIds = create<readonly string[]>(() => []);

/** Draws open sheets above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
	const hasOpenSheet = useOpenSheetIds((sheetIds) => sheetIds.length > 0);
	return (
		<PortalProvider>
			<View aria-hidden={hasOpenSheet} collapsable={false} style={{ flex: 1 }}>
				{children}
			</View>
		</PortalProvider>
	);
}

/** Registers the calling sheet while it is mounted, and returns whether another sheet is open above it. */
export function useIsSheetCovered(): boolean {
	const sheetId = useId();
	useEffect(() => {
		useOpenSheetIds.setState((sheetIds) => [...sheetIds, sheetId], true);
		return () =>
			useOpenSheetIds.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
	}, [sheetId]);
	return useOpenSheetIds((sheetIds) => sheetIds.slice(0, -1).includes(sheetId));
}
