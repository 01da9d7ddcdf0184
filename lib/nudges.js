import { MINUTE_MS, SECOND_MS } from '@/constants/time';

const HEARTBEAT_DURATION_MS = 6 * SECOND_MS;
const PLAIN_RHYTHM = { intervalMs: 180, pulseCount: 2 };

/** Returns how a nudge pulses: at `bpm`, the sender's heart rate, or twice without one. */
export function getNudgeRhythm(bpm) {
	if (!bpm) return PLAIN_RHYTHM;
	const intervalMs = MINUTE_MS / bpm;
	return { intervalMs, pulseCount: Math.ceil(HEARTBEAT_DURATION_MS / intervalMs) };
}

/** Calls `onPulse` at once and then in `rhythm`. Returns the function that stops it. */
export function startPulses({ intervalMs, pulseCount }, onPulse) {
	const timers = Array.from({ length: pulseCount }, (_, index) =>
		setTimeout(onPulse, index * intervalMs),
	);
	return () => timers.forEach(clearTimeout);
}
