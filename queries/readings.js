import { useQuery } from '@tanstack/react-query';

import { METRICS } from '@/constants/metrics';
import { useAccount } from '@/hooks/useAccount';
import { getMetric, getSharingType, mergeReading } from '@/lib/readings';
import { getLocalDate } from '@/lib/time';

import { replaceQueryData, updateQueryData } from './cacheUpdates';
import { refetchCircle, updateCachedFriend } from './circle';
import { buildFriendKey } from './friendData';
import { refetchProfile } from './profile';

export const OWN_READINGS_KEY = ['readings', 'latest'];
const OWN_HISTORY_KEY = ['readings', 'history'];

function buildLatestKey({ userId }, ownerId) {
	return ownerId === userId ? OWN_READINGS_KEY : buildFriendKey(ownerId, 'vitals', 'latest');
}

/** Builds the prefix of the keys of all ranges of `metric`. */
function buildHistoryKey({ userId }, ownerId, metric) {
	return ownerId === userId
		? [...OWN_HISTORY_KEY, metric]
		: buildFriendKey(ownerId, getSharingType(metric), 'history', metric);
}

async function fetchLatestReadings(api, ownerId) {
	return { ...(await api.getLatestReadings(ownerId)), fetchDate: getLocalDate(Date.now()) };
}

export function buildOwnLatestReadingsQuery({ api, userId }) {
	return { queryKey: OWN_READINGS_KEY, queryFn: () => fetchLatestReadings(api, userId) };
}

// A friend's heart rate is revoked separately from the vitals, so only the circle caches it.
function buildFriendVitalsQuery(account, friendId) {
	return {
		queryKey: buildLatestKey(account, friendId),
		async queryFn() {
			const latest = await fetchLatestReadings(account.api, friendId);
			return { ...latest, readings: latest.readings.filter(({ type }) => type !== 'hr') };
		},
	};
}

/**
 * The query's data is `{ today, readings, fetchDate }`: `fetchDate` is the phone's date when `today`
 * was the owner's. For a friend it omits `hr`, which the circle has.
 */
export function useLatestReadings(ownerId, options) {
	const account = useAccount();
	const query =
		ownerId === account.userId
			? buildOwnLatestReadingsQuery(account)
			: buildFriendVitalsQuery(account, ownerId);
	return useQuery({ ...query, ...options });
}

export function useHistory(ownerId, metric, range) {
	const account = useAccount();
	return useQuery({
		queryKey: [...buildHistoryKey(account, ownerId, metric), range],
		async queryFn() {
			try {
				return await account.api.getHistory(ownerId, { metric, range });
			} catch (error) {
				// Plus can expire without an event, and then the cached window is too long.
				if (error.code === 'history_locked') {
					refetchProfile(account.queryClient);
					refetchCircle(account.queryClient);
				}
				throw error;
			}
		},
	});
}

// Without the cancellation, a first request in flight would be kept, although it may be outdated.
async function invalidateQueries(queryClient, queryKey, refetchType) {
	await queryClient.cancelQueries({ queryKey });
	await queryClient.invalidateQueries({ queryKey, refetchType });
}

/** Marks the charts of `metrics` as stale. Only a chart on screen is refetched. */
function invalidateHistory(account, ownerId, metrics) {
	return Promise.all(
		metrics.map((metric) =>
			invalidateQueries(account.queryClient, buildHistoryKey(account, ownerId, metric)),
		),
	);
}

/** The user's own readings are refetched also without an observer, since widgets show them. */
function invalidateLatestReadings(account, ownerId) {
	const refetchType = ownerId === account.userId ? 'all' : 'active';
	return invalidateQueries(account.queryClient, buildLatestKey(account, ownerId), refetchType);
}

/** Returns a function that refetches the readings and charts of `ownerId` that are on screen. */
export function useRefreshReadings(ownerId) {
	const account = useAccount();
	return () =>
		Promise.all([
			invalidateLatestReadings(account, ownerId),
			invalidateHistory(account, ownerId, METRICS),
		]);
}

/** Applies `reading:new`. It never creates a query, so it cannot restore revoked data. */
export function applyNewReading(account, { friendId: ownerId, ...reading }) {
	const { queryClient, userId } = account;
	const { type, value, measuredAt } = reading;
	if (type === 'hr' && ownerId !== userId) {
		updateCachedFriend(queryClient, ownerId, ({ heartRate }) =>
			heartRate?.measuredAt > measuredAt ? {} : { heartRate: { value, measuredAt } },
		);
	} else {
		updateQueryData(queryClient, buildLatestKey(account, ownerId), (latest) =>
			mergeReading(latest, reading),
		);
	}
	invalidateHistory(account, ownerId, [getMetric(type)]);
}

/** Applies `readings:changed`. */
export function applyReadingsChange(account, { friendId: ownerId, types, isLatestStale }) {
	invalidateHistory(account, ownerId, [...new Set(types.map(getMetric))]);
	if (!isLatestStale) return;
	invalidateLatestReadings(account, ownerId);
	if (ownerId !== account.userId && types.includes('hr')) refetchCircle(account.queryClient);
}

/** Drops what is cached of `ownerId` from before the 7-day window, once the pair has lost Plus. */
export function removeLockedReadings(account, ownerId) {
	for (const metric of METRICS) {
		account.queryClient.removeQueries({
			queryKey: [...buildHistoryKey(account, ownerId, metric), 'quarter'],
		});
	}
	invalidateLatestReadings(account, ownerId);
}

/** Empties the user's own readings and charts, after their deletion on the server. */
export async function removeOwnReadings(queryClient) {
	await replaceQueryData(
		queryClient,
		OWN_READINGS_KEY,
		(latest) => latest && { ...latest, readings: [] },
	);
	await queryClient.resetQueries({ queryKey: OWN_HISTORY_KEY });
}
