import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { buildFriend } from '@/jest/builders';

import {
	findPermissionIssue,
	getLocationDemand,
	isPointUsable,
	isUploadDue,
} from '../locationRules';

const now = Date.UTC(2026, 5, 15, 12);
const METRES_PER_DEGREE = 111_195;

function buildPoint(northM, elapsedMs = 0) {
	const lat = 43 + northM / METRES_PER_DEGREE;
	return { lat, lng: -79, accuracyM: 10, recordedAt: now + elapsedMs };
}

const TRIP = { destLat: buildPoint(1000).lat, destLng: -79, startedAt: now };

describe('isPointUsable', () => {
	test('accepts an accuracy of 500 m', () => {
		expect(isPointUsable({ ...buildPoint(0), accuracyM: 500 }, now)).toBe(true);
	});

	test.each([
		{ lat: 0, lng: 0 },
		{ lat: NaN },
		{ accuracyM: -1 },
		{ accuracyM: 501 },
		{ accuracyM: null },
		{ recordedAt: now + 6 * MINUTE_MS },
	])('drops a point with %p', (fields) => {
		expect(isPointUsable({ ...buildPoint(0), ...fields }, now)).toBe(false);
	});
});

test.each(
	[
		['after a move of 101 m', buildPoint(0), buildPoint(101, SECOND_MS), null, true],
		['after a move of 99 m', buildPoint(0), buildPoint(99, HOUR_MS), null, false],
		['for a late point', buildPoint(0), buildPoint(500, -SECOND_MS), null, false],
		['after 5 minutes on a trip', buildPoint(0), buildPoint(0, 5 * MINUTE_MS), TRIP, true],
		['after 4 minutes on a trip', buildPoint(0), buildPoint(0, 4 * MINUTE_MS), TRIP, false],
		['on entering the arrival radius', buildPoint(890), buildPoint(910, SECOND_MS), TRIP, true],
		['1 s later inside the radius', buildPoint(910), buildPoint(910, SECOND_MS), TRIP, false],
		['10 s later inside the radius', buildPoint(910), buildPoint(910, 10 * SECOND_MS), TRIP, true],
	].map(([title, lastUpload, point, trip, isDue]) => ({ title, lastUpload, point, trip, isDue })),
)('isUploadDue is $isDue $title', ({ lastUpload, point, trip, isDue }) => {
	expect(isUploadDue(point, lastUpload, trip)).toBe(isDue);
});

describe('getLocationDemand', () => {
	const viewer = buildFriend({ policy: { location: true } });
	const getDemand = (fields) =>
		getLocationDemand({ friends: [viewer], unsentItems: [], now, ...fields });

	test('lists only the friends with location on', () => {
		expect(getDemand({ friends: [viewer, buildFriend()] }).viewers).toEqual([viewer]);
	});

	test('omits a friend whose timed sharing has ended', () => {
		const friend = buildFriend({ policy: { location: true, locationEndsAt: now } });

		expect(getDemand({ friends: [friend] }).viewers).toEqual([]);
	});

	test('omits a friend whose restriction is unsent', () => {
		const payload = { friendId: viewer.id, change: { location: false } };

		expect(getDemand({ unsentItems: [{ kind: 'sharing', payload }] }).viewers).toEqual([]);
	});

	test('has no viewers while sharing is paused', () => {
		expect(getDemand({ profile: { isSharingPaused: true } }).viewers).toEqual([]);
	});

	test('has no viewers and no trip while a pause is unsent', () => {
		const demand = getDemand({ trip: TRIP, unsentItems: [{ kind: 'pause', payload: {} }] });

		expect(demand).toMatchObject({ viewers: [], trip: null });
	});

	test('keeps recording while sharing is paused', () => {
		const settings = { isRecordingRoutes: true };

		expect(getDemand({ settings, profile: { isSharingPaused: true } }).isRecording).toBe(true);
	});

	test('has no trip after 12 hours', () => {
		expect(getDemand({ trip: TRIP, now: now + 12 * HOUR_MS }).trip).toBeNull();
	});
});

describe('findPermissionIssue', () => {
	const recording = { viewers: [], trip: null, isRecording: true };

	test.each([
		['denied', true, 'off'],
		['always', false, 'imprecise'],
		['whileUsing', true, 'foregroundOnly'],
		['always', true, null],
	])('with permission %s and isPrecise %s is %s', (permission, isPrecise, expectedIssue) => {
		expect(findPermissionIssue(recording, { permission, isPrecise })).toBe(expectedIssue);
	});

	test('is null while location is not needed', () => {
		const demand = { ...recording, isRecording: false };

		expect(findPermissionIssue(demand, { permission: 'denied', isPrecise: true })).toBeNull();
	});
});
