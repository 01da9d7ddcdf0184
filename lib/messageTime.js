import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { formatClockTime } from './time';

const WEEK_DAY_COUNT = 7;

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const dateFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
	year: 'numeric',
	month: 'short',
	day: 'numeric',
});

/** Returns "Today", "Yesterday", "Friday", "Jan 3" or "Dec 30, 2025". */
export function formatMessageDay(instant, now) {
	const dayCount = differenceInCalendarDays(now, instant);
	if (dayCount <= 0) return 'Today';
	if (dayCount === 1) return 'Yesterday';
	if (dayCount < WEEK_DAY_COUNT) return weekdayFormat.format(instant);
	return (isSameYear(instant, now) ? dateFormat : fullDateFormat).format(instant);
}

/** Returns the clock time for today, and the day otherwise. */
export function formatMessageTime(instant, now) {
	return isSameDay(instant, now) ? formatClockTime(instant) : formatMessageDay(instant, now);
}
