import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "@/theme";
import { SheetFrame } from "./SheetFrame";
import { SheetHeader } from "./SheetHeader";

interface SheetProps {
	title: string;
	onClose(): void;
	/** False keeps the sheet open while its action is in progress. */
	canClose?: boolean;
	children: ReactNode;
}

/** A sheet as tall as its content, open while it is mounted. Text fields belong in a FormSheet. */
export function Sheet({ title, onClose, canClose = true, children }: SheetProps): ReactNode {
	const insets = useSafeAreaInsets();
	const handleClose = canClose ? onClose : noop;
	return (
		<SheetFrame height="content" onClose={handleClose} canDragToClose={canClose}>
			<BottomSheetScrollView>
				<SheetHeader title={title} onClose={handleClose} />
				<View
					style={{
						gap: 12,
						paddingHorizontal: SIZES.screenMargin,
						paddingBottom: insets.bottom + SIZES.screenMargin,
					}}
				>
					{children}
				</View>
			</BottomSheetScrollView>
		</SheetFrame>
	);
}
