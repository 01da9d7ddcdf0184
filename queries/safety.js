import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';

import { replaceQueryData } from './cacheUpdates';
import { removeCachedFriend } from './circle';
import { refetchFriendRequests } from './friendRequests';

const BLOCKS_KEY = ['blocks'];

/** The query's data is the array of blocked people, latest first. */
export function useBlockedPeople() {
	const { api } = useAccount();
	return useQuery({
		queryKey: BLOCKS_KEY,
		queryFn: async () => (await api.listBlocks()).people,
		// No event announces a change made on another device.
		staleTime: 0,
	});
}

function removeBlockedPerson(queryClient, userId) {
	refetchFriendRequests(queryClient);
	return removeCachedFriend(queryClient, userId);
}

export function useBlockPerson() {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (userId) => api.blockPerson(userId),
		onSuccess: (_, userId) => removeBlockedPerson(queryClient, userId),
	});
}

export function useUnblockPerson() {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (userId) => api.unblockPerson(userId),
		async onSuccess(_, userId) {
			await replaceQueryData(queryClient, BLOCKS_KEY, (people) =>
				people.filter(({ id }) => id !== userId),
			);
		},
	});
}

/** `isBlocked` tells whether the person has been blocked, which can succeed without the report. */
export function useCreateReport() {
	const { api, queryClient } = useAccount();
	const [isBlocked, setIsBlocked] = useState(false);

	function markBlocked(userId) {
		setIsBlocked(true);
		return removeBlockedPerson(queryClient, userId);
	}

	const createReport = useMutation({
		mutationFn: (report) => api.createReport(report),
		onSuccess: (_, { shouldBlock, targetId }) => shouldBlock && markBlocked(targetId),
		// A failed report, for example one over the rate limit, has blocked nobody.
		async onError(error, { shouldBlock, targetId }) {
			if (!shouldBlock) return;
			const [block] = await Promise.allSettled([api.blockPerson(targetId)]);
			if (block.status === 'fulfilled') await markBlocked(targetId);
		},
		meta: { isErrorInline: true },
	});
	return { createReport, isBlocked };
}
