import { DAY_MS, HOUR_MS } from '@/constants/time';

import { formatDistance, formatRoundedDistance, getDistanceM } from './geo';
import { formatAge, formatClockTime } from './time';

const NEARBY_DISTANCE_M = 50;

function describeDistance(location, position, isCompact) {
	const distanceM = getDistanceM(position, location);
	const suffix = isCompact ? '' : ' away';
	if (location.isApproximate) {
		// `accuracyM` is the radius of the disc that contains the friend.
		return distanceM <= location.accuracyM
			? 'In your area'
			: `About ${formatRoundedDistance(distanceM)}${suffix}`;
	}
	return distanceM < NEARBY_DISTANCE_M ? 'Nearby' : `${formatDistance(distanceM)}${suffix}`;
}

/**
 * Describes a friend's `location` as seen from `position`, such as "312 km away · as of 3:10 PM".
 * Without `position`, it gives only the age of `location`.
 */
export function formatFriendDistance(location, position, { now, isCompact = false }) {
	const { recordedAt } = location;
	if (!position) return `Located ${formatAge(recordedAt, now)}`;

	const distance = describeDistance(location, position, isCompact);
	const age = now - recordedAt;
	if (age <= HOUR_MS) return distance;
	const time = age < DAY_MS ? formatClockTime(recordedAt) : formatAge(recordedAt, now);
	return `${distance} · as of ${time}`;
}
