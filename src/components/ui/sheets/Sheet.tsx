import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "@/theme";
import { SheetFrame } from "./SheetFrame";
import { SheetHeader } from "./SheetHeader";

interface SheetProps {
	title: string;
	onClose(): void;
	children: ReactNode;
}

/** A sheet as tall as its content, open while it is mounted. Text fields belong in a FormSheet. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<SheetFrame height="content" onClose={onClose}>
			<BottomSheetScrollView>
				<SheetHeader title={title} onClose={onClose} />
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
