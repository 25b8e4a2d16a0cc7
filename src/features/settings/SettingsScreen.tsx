import Gem from "lucide-react-native/icons/gem";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import type { StackScreenProps } from "@/lib/routes";
import { useAccountStore, usePlan } from "@/stores/accountStore";
import { leaveGuestMode } from "@/stores/session";
import { AboutSection } from "./components/AboutSection";
import { AccountCard } from "./components/AccountCard";
import { AppVersion } from "./components/AppVersion";
import { ChangePasswordRow } from "./components/ChangePasswordRow";
import { DeleteAccountRow } from "./components/DeleteAccountRow";
import { ExportDataRow } from "./components/ExportDataRow";
import { GuestCard } from "./components/GuestCard";
import { PreferenceSections } from "./components/PreferenceSections";
import { SignOutRow } from "./components/SignOutRow";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactNode {
	const { t } = useTranslation();
	const plan = usePlan();
	const isPlanKnown = useAccountStore(
		({ session, user }) => session.status === "guest" || user !== null,
	);
	const account = useAccountStore(({ session }) =>
		session.status === "signedIn" ? session : null,
	);
	return (
		<Screen>
			<ScreenHeader dismissButton="back" />
			<ScrollBody contentContainerStyle={styles.content}>
				<ScreenTitle title={t("settings.title")} />
				{account ? <AccountCard email={account.email} /> : <GuestCard />}
				<PreferenceSections />
				<Section label={t("settings.account")}>
					<RowGroup>
						<Row
							icon={Gem}
							title={t("settings.plan")}
							value={isPlanKnown ? t(`plans.names.${plan}`) : undefined}
							onPress={() => navigation.navigate("Plans")}
						/>
						{account && <ChangePasswordRow email={account.email} />}
						<ExportDataRow />
					</RowGroup>
				</Section>
				<AboutSection />
				{account ? (
					<RowGroup>
						<SignOutRow />
						<DeleteAccountRow uid={account.uid} email={account.email} />
					</RowGroup>
				) : (
					<RowGroup>
						<Row
							icon={LogOut}
							title={t("settings.guest.leave")}
							subtitle={t("settings.guest.leaveHint")}
							trailing={false}
							onPress={leaveGuestMode}
						/>
					</RowGroup>
				)}
				<AppVersion />
			</ScrollBody>
		</Screen>
	);
}

const styles = StyleSheet.create({ content: { gap: 22 } });
