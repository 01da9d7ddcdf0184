import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

import { updateQueryData } from './cacheUpdates';
import { refetchCircle } from './circle';
import { PROFILE_KEY } from './profile';

const PRODUCTS_KEY = ['products'];
const ENTITLEMENT_KEY = ['entitlement'];

/** Prices depend on the store account, so they are never saved. */
export function useProducts() {
	const { billing } = useAccount();
	return useQuery({
		queryKey: PRODUCTS_KEY,
		queryFn: () => billing.getProducts(),
		meta: { isMemoryOnly: true },
	});
}

/** The query's data is null on the free plan. */
export function useEntitlement() {
	const { billing } = useAccount();
	return useQuery({ queryKey: ENTITLEMENT_KEY, queryFn: () => billing.currentEntitlement() });
}

export function usePurchase() {
	const { billing } = useAccount();
	return useMutation({
		mutationFn: (productId) => billing.purchase(productId),
		meta: { isErrorInline: true },
	});
}

export function useRestorePurchases() {
	const { billing } = useAccount();
	return useMutation({ mutationFn: () => billing.restore(), meta: { isErrorInline: true } });
}

export function useOpenSubscriptions() {
	const { adapters } = useAccount();
	return useMutation({ mutationFn: (storeId) => adapters.billing.openSubscriptions(storeId) });
}

/** Stores the server's answer to a purchase. */
export function applyPlan(queryClient, { plan, entitlement }) {
	queryClient.setQueryData(ENTITLEMENT_KEY, entitlement ?? null);
	updateQueryData(queryClient, PROFILE_KEY, (profile) => ({
		...profile,
		plan,
		planExpiresAt: entitlement?.expiresAt,
	}));
}

/** The plan sets the history window of readings, routes and friends, and the available alerts. */
export function refetchPlanDependents(queryClient) {
	queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE_KEY[0] });
	refetchCircle(queryClient);
}
