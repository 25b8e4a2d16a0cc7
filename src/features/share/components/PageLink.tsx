import { buildPageUrl, formatPageAddress } from "@wijha/domain";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOpenUrl } from "@/components/page/useOpenUrl";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useServices } from "@/services/services";
import { DirectionScope, SIZES } from "@/theme";

/** The public URL. A press opens the live page in the browser. */
export function PageLink({ handle }: { handle: string }): ReactNode {
	const { t } = useTranslation();
	const { publicBaseUrl } = useServices();
	const openUrl = useOpenUrl();
	const pageUrl = buildPageUrl(publicBaseUrl, handle);
	const displayUrl = formatPageAddress(publicBaseUrl, handle);
	return (
		<DirectionScope direction="ltr">
			<Touchable
				role="link"
				aria-label={t("share.openPage", { url: displayUrl })}
				onPress={() => openUrl(pageUrl)}
				style={styles.link}
			>
				<Text variant="figure" align="center" style={styles.url}>
					{displayUrl}
				</Text>
				<Icon icon={ArrowUpRight} size={16} color="accent" />
			</Touchable>
		</DirectionScope>
	);
}

const styles = StyleSheet.create({
	link: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		minHeight: SIZES.touchTarget,
		paddingVertical: 8,
	},
	url: { flexShrink: 1, minWidth: 0 },
});
