import { useMutation } from "@tanstack/react-query";
import type { Receipt } from "@wijha/domain";
import { useEffect } from "react";
import { useServices } from "@/services/services";
import { useAccountStore } from "@/stores/accountStore";

const RETRY_COUNT = 5;

/** Sends each change that the store reports to the server, which updates the plan. */
export function useEntitlementSync(): void {
	const { billing, callFunction } = useServices();
	const isSignedIn = useAccountStore(({ session }) => session.status === "signedIn");
	const { mutate: verifyPurchase } = useMutation({
		mutationFn: (receipt: Receipt) => callFunction("verifyPurchase", receipt),
		networkMode: "online",
		retry: RETRY_COUNT,
	});

	useEffect(() => {
		if (isSignedIn) return billing.onEntitlementChange((receipt) => verifyPurchase(receipt));
	}, [billing, isSignedIn, verifyPurchase]);
}
