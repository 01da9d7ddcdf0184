import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

import { refetchCircle } from './circle';

const FRIEND_REQUESTS_KEY = ['friendRequests'];

export function useFriendRequests() {
	const { api } = useAccount();
	return useQuery({ queryKey: FRIEND_REQUESTS_KEY, queryFn: () => api.listFriendRequests() });
}

export function refetchFriendRequests(queryClient) {
	return queryClient.invalidateQueries({ queryKey: FRIEND_REQUESTS_KEY });
}

function useRequestMutation(sendChange, meta) {
	const { api, queryClient } = useAccount();
	return useMutation({
		mutationFn: (variables) => sendChange(api, variables),
		onSettled: () => Promise.all([refetchFriendRequests(queryClient), refetchCircle(queryClient)]),
		meta,
	});
}

export function useSendFriendRequest() {
	return useRequestMutation((api, data) => api.sendFriendRequest(data), { isErrorInline: true });
}

export function useAcceptFriendRequest() {
	return useRequestMutation((api, userId) => api.acceptFriendRequest(userId), {
		isErrorInline: true,
	});
}

export function useDeleteFriendRequest() {
	return useRequestMutation((api, userId) => api.deleteFriendRequest(userId));
}
