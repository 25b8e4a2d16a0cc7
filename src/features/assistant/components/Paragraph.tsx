import type { ReactNode } from "react";
import { Text, type TextProps } from "@/components/ui/Text";
import { DirectionScope, useLayoutDirection } from "@/theme";
import { detectTextDirection } from "../detectTextDirection";

/** Text that is aligned by its own language, which can differ from the app's. */
export function Paragraph(props: TextProps & { children: string }): ReactNode {
	const layoutDirection = useLayoutDirection();
	return (
		<DirectionScope direction={detectTextDirection(props.children) ?? layoutDirection}>
			<Text selectable {...props} />
		</DirectionScope>
	);
}
