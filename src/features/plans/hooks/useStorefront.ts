import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { withTimeout } from "es-toolkit";
import { playHaptic } from "@/lib/haptics";
import type { Product } from "@/services/billing/billingService";
import { REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { type CheckoutOutcome, type CheckoutRequest, runCheckout } from "../checkout";

export interface Storefront {
	products: UseQueryResult<Product[]>;
	checkout: UseMutationResult<CheckoutOutcome, Error, CheckoutRequest>;
}

export function useStorefront(): Storefront {
	const services = useServices();
	const products = useQuery({
		queryKey: ["products"],
		queryFn: () => withTimeout(() => services.billing.getProducts(), REQUEST_TIMEOUT_MS),
	});
	const checkout = useMutation({
		mutationFn: (request: CheckoutRequest) => runCheckout(services, request),
		onSuccess: (outcome) => {
			if (outcome === "granted") playHaptic("success");
		},
	});
	return { products, checkout };
}
