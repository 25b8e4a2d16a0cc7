import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { PageStatusCard } from "./PageStatusCard";

export function GuestPageCard(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<PageStatusCard
			action={
				<Button
					label={t("page.guest.createAccount")}
					onPress={() => navigation.navigate("CreateAccount")}
				/>
			}
		>
			<Text variant="caption" color="textSecondary">
				{t("dashboard.guest")}
			</Text>
		</PageStatusCard>
	);
}
