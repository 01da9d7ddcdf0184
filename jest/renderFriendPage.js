import { RANGE_DAYS } from '@/constants/metrics';
import { MINUTE_MS } from '@/constants/time';

import { buildFriend } from './builders';
import { buildHistory, buildPoint, buildReading, TODAY } from './readingBuilders';
import { renderApp } from './renderApp';

const POINTS_BY_RANGE = {
	day: [buildPoint(TODAY, 61, 99, { minuteOfDay: 60 })],
	week: [buildPoint('2027-01-09', 52, 148), buildPoint(TODAY, 61, 99)],
	quarter: [buildPoint('2026-11-02', 47, 171)],
};

/** Answers a history request with values that differ by range. */
export function answerHistory({ params }) {
	return buildHistory(RANGE_DAYS[params.range], POINTS_BY_RANGE[params.range]);
}

/** Opens the page of Maya, who shares 72 bpm and `readings` unless `fields` say otherwise. */
export async function renderFriendPage({
	readings = [buildReading('steps', 8412)],
	answerLatest = { today: TODAY, readings },
	profile,
	...fields
} = {}) {
	const friend = buildFriend({
		access: { heartRate: true, vitals: true },
		heartRate: { value: 72, measuredAt: Date.now() - 14 * MINUTE_MS },
		...fields,
	});
	const latestRoute = `GET /users/${friend.id}/readings/latest`;
	const historyRoute = `GET /users/${friend.id}/history`;
	const app = await renderApp({
		path: `/friends/${friend.id}`,
		friends: [friend],
		profile,
		routes: { [latestRoute]: answerLatest, [historyRoute]: answerHistory },
	});
	return { ...app, friend, latestRoute, historyRoute };
}
