import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import FileText from "lucide-react-native/icons/file-text";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenSitePage } from "@/components/account/useOpenSitePage";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";

const SITE_PAGES = [
	{ route: "help", icon: LifeBuoy },
	{ route: "privacy", icon: ShieldCheck },
	{ route: "terms", icon: FileText },
] as const;

export function AboutSection(): ReactNode {
	const { t } = useTranslation();
	const openSitePage = useOpenSitePage();
	return (
		<Section label={t("settings.about")}>
			<RowGroup>
				{SITE_PAGES.map(({ route, icon }) => (
					<Row
						key={route}
						icon={icon}
						title={t(`settings.sitePages.${route}`)}
						trailing={<Icon icon={ArrowUpRight} size={18} color="textSecondary" />}
						onPress={() => openSitePage(route)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
