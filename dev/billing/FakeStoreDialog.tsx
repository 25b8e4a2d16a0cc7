import { addDays } from "date-fns/addDays";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { usePlan } from "@/stores/accountStore";
import { createThemedStyles, SIZES } from "@/theme";
import { changeFakeSubscription, STORE_MODES, useFakeStore } from "./fakeBillingService";
import type { FakeSubscription } from "./fakeReceipts";

const GRACE_PERIOD_DAYS = 16;

const STORE_EVENTS: Record<string, (now: Date) => Partial<FakeSubscription>> = {
	"Cancel renewal": () => ({ willRenew: false }),
	"Fail payment": (now) => ({ state: "grace", expiresAt: addDays(now, GRACE_PERIOD_DAYS) }),
	Expire: (now) => ({ state: "expired", expiresAt: now, willRenew: false }),
	Refund: () => ({ state: "revoked", willRenew: false }),
};

/** The controls of the fake store, which "Manage subscription" opens. */
export function FakeStoreDialog(): ReactNode {
	const styles = useStyles();
	const { mode, isDialogOpen } = useFakeStore();
	const plan = usePlan();
	return (
		isDialogOpen && (
			<View style={styles.backdrop}>
				<Card style={styles.dialog}>
					<Text variant="heading">Fake store</Text>
					<Section label="Purchases">
						<View style={styles.chips}>
							{STORE_MODES.map((storeMode) => (
								<Chip
									key={storeMode}
									role="radio"
									label={storeMode}
									isChecked={storeMode === mode}
									onPress={() => useFakeStore.setState({ mode: storeMode })}
								/>
							))}
						</View>
					</Section>
					{plan !== "free" && (
						<Section label="Current subscription">
							<View style={styles.chips}>
								{Object.entries(STORE_EVENTS).map(([label, getChanges]) => (
									<Chip
										key={label}
										label={label}
										onPress={() => changeFakeSubscription(getChanges(new Date())).then(closeDialog)}
									/>
								))}
							</View>
						</Section>
					)}
					<Button label="Done" onPress={closeDialog} />
				</Card>
			</View>
		)
	);
}

function closeDialog(): void {
	useFakeStore.setState({ isDialogOpen: false });
}

const useStyles = createThemedStyles(({ colors }) => ({
	backdrop: {
		position: "absolute",
		inset: 0,
		justifyContent: "center",
		padding: SIZES.screenMargin,
		backgroundColor: colors.backdrop,
	},
	dialog: { gap: 16 },
	chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));
