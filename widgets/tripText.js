import { formatClockTime } from '@/lib/time';

// Android draws widgets and notifications once, so they show clock times instead of durations.

/** Returns the words that precede the clock time of `trip.etaAt`. */
export function getEtaLabel(trip, now) {
	if (trip.isLate) return 'Late, was due';
	return trip.etaAt > now ? 'Arrives about' : 'Was due';
}

export function formatTripProgress({ remainingText, locatedAt }) {
	return `${remainingText} · updated ${formatClockTime(locatedAt)}`;
}

/** Builds the `TripNotification` record of the Kotlin module in `modules/live-activity`. */
export function describeTripNotification(trip, now) {
	return {
		id: trip.id,
		title: `${trip.title} to ${trip.destination}`,
		text: `${getEtaLabel(trip, now)} ${formatClockTime(trip.etaAt)}`,
		detail: formatTripProgress(trip),
		progressPercent: Math.round(trip.progress * 100),
		url: trip.person.url,
		expiresAt: trip.expiresAt,
	};
}
