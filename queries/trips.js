import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '@/constants/time';
import { useAccount } from '@/hooks/useAccount';
import { addRecentDestination } from '@/lib/destinations';
import { isCurrentUpdate } from '@/lib/trips';

import { replaceQueryData } from './cacheUpdates';
import { getCachedFriends, refetchCircle, revokeCachedData, updateCachedFriend } from './circle';
import { buildFriendKey } from './friendData';

export const ACTIVE_TRIP_KEY = ['activeTrip'];

export function isFinishQueued(outbox, tripId) {
	const { items } = outbox.store.getState();
	return items.some(({ kind, payload }) => kind === 'trip' && payload.tripId === tripId);
}

/** The query's data is the user's own active trip, or null. */
export function buildActiveTripQuery({ api, outbox }) {
	return {
		queryKey: ACTIVE_TRIP_KEY,
		async queryFn() {
			const { trip } = await api.getActiveTrip();
			return trip && !isFinishQueued(outbox, trip.id) ? trip : null;
		},
	};
}

/** Returns the user's own active trip, or null. */
export function useActiveTrip() {
	return useQuery(buildActiveTripQuery(useAccount())).data ?? null;
}

function refetchActiveTrip(queryClient) {
	return queryClient.invalidateQueries({ queryKey: ACTIVE_TRIP_KEY, refetchType: 'all' });
}

// Three decimals are about 100 m, so that a small move does not request a new estimate.
const roundCoordinate = (degrees) => Number(degrees.toFixed(3));

/** The query's data maps each travel mode to its duration. It waits for both arguments. */
export function useTravelTimes(position, destination) {
	const { api } = useAccount();
	const request = position &&
		destination && {
			lat: roundCoordinate(position.lat),
			lng: roundCoordinate(position.lng),
			destLat: destination.lat,
			destLng: destination.lng,
		};

	async function fetchTravelTimes() {
		const { modes } = await api.estimateTrip(request);
		return Object.fromEntries(modes.map(({ mode, durationMs }) => [mode, durationMs]));
	}

	return useQuery({
		queryKey: ['travelTimes', request],
		queryFn: request ? fetchTravelTimes : skipToken,
		gcTime: MINUTE_MS,
		meta: { isMemoryOnly: true },
	});
}

export function useStartTrip() {
	const { api, location, outbox, queryClient, trips } = useAccount();
	return useMutation({
		meta: { isErrorInline: true },
		async mutationFn({ destination, mode, followerIds }) {
			// The previous trip's ending, or a sharing change, may still be queued.
			await outbox.flush();
			const { lat, lng, accuracyM } = await location.getCurrentPosition();
			return api.startTrip({
				id: randomUUID(),
				destName: destination.name,
				destLat: destination.lat,
				destLng: destination.lng,
				mode,
				followerIds,
				position: { lat, lng, accuracyM },
			});
		},
		onSuccess(trip, { destination, mode }) {
			queryClient.setQueryData(ACTIVE_TRIP_KEY, trip);
			trips.store.setState(({ recentDestinations }) => ({
				recentDestinations: addRecentDestination(recentDestinations, destination),
				lastMode: mode,
			}));
		},
		onError: () => void refetchCircle(queryClient),
		// A request that timed out may have started the trip, and a started one may be over already.
		onSettled: () => void refetchActiveTrip(queryClient),
	});
}

/** Removes the trip `tripId` from the cache, and discards any response requested before. */
async function removeActiveTrip(queryClient, tripId) {
	await replaceQueryData(queryClient, ACTIVE_TRIP_KEY, (trip) =>
		trip?.id === tripId ? null : trip,
	);
}

/** Finishes `tripId` in `state`, "ended" or "arrived". It is queued, so it also works offline. */
export async function finishTrip({ outbox, queryClient }, tripId, state) {
	await outbox.enqueue('trip', { tripId, state, endedAt: Date.now() });
	await removeActiveTrip(queryClient, tripId);
}

export function useFinishTrip(tripId) {
	const account = useAccount();
	return useMutation({
		mutationFn: (state) => finishTrip(account, tripId, state),
		onSuccess: () => void account.adapters.haptics.playSuccess(),
	});
}

export async function sendTripFinish({ api, queryClient }, { tripId, state, endedAt }) {
	const sendFinish = state === 'arrived' ? api.confirmArrival : api.endTrip;
	try {
		await sendFinish(tripId, { endedAt });
	} catch (error) {
		if (error.code !== 'trip_not_found') throw error;
	}
	await removeActiveTrip(queryClient, tripId);
}

const buildPathKey = (ownerId, userId, tripId) =>
	ownerId === userId ? ['ownTripPath', tripId] : buildFriendKey(ownerId, 'trip', tripId);

/** Returns the points that `ownerId` has travelled on `tripId`, once they have loaded. */
export function useTripPath(ownerId, tripId) {
	const { api, userId } = useAccount();
	return useQuery({
		queryKey: buildPathKey(ownerId, userId, tripId),
		queryFn: async () => (await api.getTripPath(tripId)).points,
		gcTime: MINUTE_MS,
		meta: { isMemoryOnly: true },
	}).data;
}

async function applyOwnTripUpdate(queryClient, trip) {
	const cached = queryClient.getQueryData(ACTIVE_TRIP_KEY);
	if (trip.state !== 'active') await removeActiveTrip(queryClient, trip.id);
	else if (isCurrentUpdate(cached, trip)) queryClient.setQueryData(ACTIVE_TRIP_KEY, trip);
	else if (cached?.id !== trip.id) await refetchActiveTrip(queryClient);
}

async function applyFriendTripUpdate(queryClient, friendId, trip) {
	const cached = getCachedFriends(queryClient).find(({ id }) => id === friendId)?.trip;
	if (trip.state !== 'active') {
		await revokeCachedData(queryClient, friendId, (friend) =>
			friend.trip?.id === trip.id ? { trip: undefined } : {},
		);
	} else if (cached?.id === trip.id) {
		updateCachedFriend(queryClient, friendId, (friend) =>
			isCurrentUpdate(friend.trip, trip) ? { trip } : {},
		);
	} else {
		await refetchCircle(queryClient);
	}
}

/**
 * Applies a `trip:update` event. An event changes or removes a cached trip, and only a fetch adds
 * one, so a late event cannot restore a trip that has finished or been revoked.
 */
export function applyTripUpdate({ queryClient, userId }, { friendId: ownerId, trip }) {
	if (trip.state === 'active') {
		queryClient.invalidateQueries({ queryKey: buildPathKey(ownerId, userId, trip.id) });
	}
	return ownerId === userId
		? applyOwnTripUpdate(queryClient, trip)
		: applyFriendTripUpdate(queryClient, ownerId, trip);
}
