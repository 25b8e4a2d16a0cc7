import { findGrantingSubscription, type Subscription } from "@wijha/domain";
import { useEffect, useState } from "react";
import { useServices } from "@/services/services";
import { useAccountStore, usePlan } from "@/stores/accountStore";

/** The subscription behind the current plan, or undefined on Free. */
export function useSubscription(): Subscription | undefined {
	const { subscriptionRepository, crashReporter } = useServices();
	const uid = useAccountStore(({ user }) => user?.authSubject);
	const plan = usePlan();
	const [subscriptions, setSubscriptions] = useState<Subscription[]>([]);

	useEffect(() => {
		if (uid)
			return subscriptionRepository.subscribeToSubscriptions(
				uid,
				setSubscriptions,
				crashReporter.reportError,
			);
	}, [uid, subscriptionRepository, crashReporter]);

	return plan === "free" ? undefined : findGrantingSubscription(subscriptions);
}
