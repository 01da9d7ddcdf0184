const listPinItems = (pins) =>
	pins.map(({ person, isApproximate, expiresAt }) => ({
		key: `${person.id}:${isApproximate ? 'approximate' : 'precise'}`,
		expiresAt,
	}));

/** For each widget: the `content` of a snapshot that it draws, and the `items` in it. */
const SELECTORS = {
	HeartRate: ({ heartRate }) => ({
		content: heartRate,
		items: heartRate ? [{ key: 'heartRate', expiresAt: heartRate.expiresAt }] : [],
	}),
	FriendsMap: ({ pins, position }) => ({ content: [pins, position], items: listPinItems(pins) }),
	FriendDistance: ({ friends, pins }) => ({
		content: [friends, pins],
		items: [...friends.map(({ id }) => ({ key: id })), ...listPinItems(pins)],
	}),
	Trip: ({ trips }) => ({
		content: trips,
		items: trips.map(({ id, expiresAt }) => ({ key: id, expiresAt })),
	}),
};

export const WIDGET_NAMES = Object.keys(SELECTORS);

/** Tells whether an item has appeared or disappeared, or must now disappear earlier. */
function hasItemChange(previousItems, items) {
	const itemsByKey = new Map(items.map((item) => [item.key, item]));
	const isRestricted = ({ key, expiresAt }) =>
		!itemsByKey.has(key) || itemsByKey.get(key).expiresAt < expiresAt;
	return items.length !== previousItems.length || previousItems.some(isRestricted);
}

/**
 * Returns the reloads that `snapshot` needs, by widget name, in the format of `lastReloads`. New
 * values wait until `minIntervalMs` after the last reload; a change of items never waits.
 */
export function findDueReloads(snapshot, lastReloads, { minIntervalMs, now }) {
	function isDue([name, reload]) {
		const previous = lastReloads[name];
		if (!previous || hasItemChange(previous.items, reload.items)) return true;
		const hasNewValues = JSON.stringify(previous.content) !== JSON.stringify(reload.content);
		// The absolute value allows for a clock that was set back.
		return hasNewValues && Math.abs(now - previous.reloadedAt) >= minIntervalMs;
	}
	const reloads = WIDGET_NAMES.map((name) => [
		name,
		{ ...SELECTORS[name](snapshot), reloadedAt: now },
	]);
	return Object.fromEntries(reloads.filter(isDue));
}
