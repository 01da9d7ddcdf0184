import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { TIMED_SHARING_TYPES } from '@/constants/sharing';
import { HOUR_MS } from '@/constants/time';

import { formatClockTime } from './time';

const getNextMidnight = (now) => addDays(startOfDay(now), 1).getTime();

/** `getEndsAt(now)` is undefined for sharing that has no end. */
export const SHARING_DURATIONS = [
	{ label: 'For an hour', getEndsAt: (now) => now + HOUR_MS },
	{ label: 'Until the end of the day', getEndsAt: getNextMidnight },
	{ label: 'Until turned off', getEndsAt: () => undefined },
];

/** Returns "Until 6:42 PM", "Until the end of the day" or "Until turned off". */
export function formatSharingEnd(endsAt, now) {
	if (!endsAt) return 'Until turned off';
	if (endsAt === getNextMidnight(now)) return 'Until the end of the day';
	return `Until ${formatClockTime(endsAt)}${isSameDay(endsAt, now) ? '' : ' tomorrow'}`;
}

/** Returns `policy` as the server will have it after `change`, a `SharePolicyUpdate`. */
export function applyPolicyChange(policy, { endsAt, ...fields }) {
	const endTimes = TIMED_SHARING_TYPES.filter((type) => type in fields).map((type) => [
		`${type}EndsAt`,
		fields[type] ? endsAt : undefined,
	]);
	return { ...policy, ...fields, ...Object.fromEntries(endTimes) };
}
