import type { ReactNode } from "react";
import { Text } from "@/components/ui/Text";

/** A secondary line of a card. It renders nothing for an empty `text`. */
export function Caption({ text }: { text: string | undefined }): ReactNode {
	return (
		Boolean(text) && (
			<Text variant="caption" color="textSecondary">
				{text}
			</Text>
		)
	);
}
