import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/page/Avatar";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import type { ArtworkPartProps } from "./artworkSubject";

/** The ring keeps the outline of a picture that matches the background. `size` is in units. */
export function ArtworkAvatar({
	subject: { page },
	unit,
	size,
}: ArtworkPartProps & { size: number }): ReactNode {
	const { theme, colors } = usePageDesign();
	return (
		<View
			style={{
				padding: unit,
				borderRadius: size * unit,
				borderWidth: 0.25 * unit,
				borderColor: colors.textAccent,
				backgroundColor: colors.background,
			}}
		>
			<Avatar page={page} theme={theme} language={page.defaultLang} size={size * unit} />
		</View>
	);
}
