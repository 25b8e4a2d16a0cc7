import {
	derivePageColors,
	getThemeFont,
	type Language,
	type PageFields,
	type PageTheme,
	resolveLocalizedText,
} from "@wijha/domain";
import { getNameInitial } from "@wijha/page-renderer";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PageImage } from "./PageImage";
import { PageText } from "./PageText";

interface AvatarProps {
	page: Pick<PageFields, "avatarUrl" | "displayName">;
	theme: PageTheme;
	language: Language;
	size: number;
}

/** The page's picture, or the first letter of its name on the accent colour. */
export function Avatar({ page, theme, language, size }: AvatarProps): ReactNode {
	if (page.avatarUrl)
		return <PageImage imageUrl={page.avatarUrl} size={size} borderRadius={size / 2} />;

	const { accent, textOnAccent } = derivePageColors(theme);
	const name = resolveLocalizedText(page.displayName, language);
	const initial = getNameInitial(name.text);
	return (
		<View
			aria-hidden
			style={{
				width: size,
				height: size,
				alignItems: "center",
				justifyContent: "center",
				borderRadius: size / 2,
				backgroundColor: accent,
			}}
		>
			{initial ? (
				<PageText
					fontId={getThemeFont(theme, name.language)}
					align="center"
					allowFontScaling={false}
					style={{
						width: size,
						fontSize: size * 0.42,
						lineHeight: size * 0.8,
						color: textOnAccent,
					}}
				>
					{initial}
				</PageText>
			) : (
				<UserRound size={size * 0.45} color={textOnAccent} strokeWidth={1.75} />
			)}
		</View>
	);
}
