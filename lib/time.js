import { formatISO } from 'date-fns/formatISO';
import { getCalendars } from 'expo-localization';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { formatCount } from './text';

/** Returns "just now", "14 min ago", "6 h ago" or "2 days ago". */
export function formatAge(instant, now) {
	const age = now - instant;
	if (age < MINUTE_MS) return 'just now';
	if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
	if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
	return `${formatCount(Math.floor(age / DAY_MS), 'day')} ago`;
}

/** Tells whether a reading is over 24 hours old, and so is shown greyed as "last reading". */
export function isReadingStale(measuredAt, now) {
	return now - measuredAt > DAY_MS;
}

/** Returns the date of `instant` in the phone's time zone, as "2027-01-31". */
export function getLocalDate(instant) {
	return formatISO(instant, { representation: 'date' });
}

const uses24HourClock = getCalendars()[0].uses24hourClock;
const clockFormat = new Intl.DateTimeFormat(undefined, {
	hour: 'numeric',
	minute: '2-digit',
	hourCycle: uses24HourClock ? 'h23' : 'h12',
});

/** Returns "6:42 PM" or "18:42", as the phone is set. */
export function formatClockTime(instant) {
	return clockFormat.format(instant);
}
