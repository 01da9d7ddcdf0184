import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';

const ROUTES_KEY = ['routes'];
const ROUTE_LIST_KEY = [...ROUTES_KEY, 'list'];

function joinPages({ pages }) {
	return { routes: pages.flatMap((page) => page.routes), historyDays: pages[0].historyDays };
}

/** The query's data is `{ routes, historyDays }`, with the newest route first. */
export function useRoutes() {
	const { api, queryClient } = useAccount();
	// A tab stays mounted, and uploads only mark the list as stale.
	useFocusEffect(
		useCallback(() => {
			queryClient.refetchQueries(
				{ queryKey: ROUTE_LIST_KEY, stale: true },
				{ cancelRefetch: false },
			);
		}, [queryClient]),
	);
	return useInfiniteQuery({
		queryKey: ROUTE_LIST_KEY,
		queryFn: ({ pageParam }) => api.listRoutes({ before: pageParam }),
		initialPageParam: undefined,
		getNextPageParam: (page) => page.nextBefore,
		select: joinPages,
	});
}

export function useRoute(routeId) {
	const { api } = useAccount();
	return useQuery({
		queryKey: [...ROUTES_KEY, 'detail', routeId],
		queryFn: () => api.getRoute(routeId),
		// A route can have thousands of points, and the newest one can still grow.
		gcTime: 0,
		meta: { isMemoryOnly: true },
	});
}

export function useDeleteRoute(routeId) {
	const { api, queryClient } = useAccount();
	const omitRoute = (page) => ({ ...page, routes: page.routes.filter(({ id }) => id !== routeId) });
	return useMutation({
		mutationFn: () => api.deleteRoute(routeId),
		onSuccess() {
			queryClient.setQueryData(
				ROUTE_LIST_KEY,
				(data) => data && { ...data, pages: data.pages.map(omitRoute) },
			);
			invalidateRouteList(queryClient);
		},
	});
}

/** `options` are filters of `invalidateQueries`, such as `refetchType`. */
export function invalidateRouteList(queryClient, options) {
	return queryClient.invalidateQueries({ queryKey: ROUTE_LIST_KEY, ...options });
}

/** Empties the cache of routes, after the server has deleted them. */
export function removeRoutes(queryClient) {
	return queryClient.resetQueries({ queryKey: ROUTES_KEY });
}
