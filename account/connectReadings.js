import { getOwnHistoryDays } from '@/lib/readings';
import { CIRCLE_KEY, getCachedFriends } from '@/queries/circle';
import { PROFILE_KEY } from '@/queries/profile';
import { subscribeToQueryData } from '@/queries/queryClient';
import {
	applyNewReading,
	applyReadingsChange,
	buildOwnLatestReadingsQuery,
	OWN_READINGS_KEY,
	removeLockedReadings,
} from '@/queries/readings';

/** Keeps cached readings current, and deletes the history that a shorter window excludes. */
export function connectReadings(account) {
	const { events, queryClient, userId } = account;
	const historyDaysByOwner = new Map();

	function trackHistoryWindow(ownerId, historyDays) {
		const hasShrunk = historyDays < historyDaysByOwner.get(ownerId);
		historyDaysByOwner.set(ownerId, historyDays);
		if (hasShrunk) removeLockedReadings(account, ownerId);
	}

	function trackFriendWindows(friends) {
		for (const { id, historyDays } of friends) trackHistoryWindow(id, historyDays);
	}

	function trackOwnWindow(profile) {
		if (profile) trackHistoryWindow(userId, getOwnHistoryDays(profile));
	}

	// A restored query has no options, and events refetch it also while no screen observes it.
	queryClient.setQueryDefaults(OWN_READINGS_KEY, buildOwnLatestReadingsQuery(account));

	events.on('reading:new', (event) => applyNewReading(account, event));
	events.on('readings:changed', (event) => applyReadingsChange(account, event));

	trackFriendWindows(getCachedFriends(queryClient));
	trackOwnWindow(queryClient.getQueryData(PROFILE_KEY));
	subscribeToQueryData(queryClient, CIRCLE_KEY, trackFriendWindows);
	subscribeToQueryData(queryClient, PROFILE_KEY, trackOwnWindow);
}
