import { applyPolicyChange, formatSharingEnd, SHARING_DURATIONS } from '@/lib/sharing';

const getInstant = (day, hour, minute = 0) => new Date(2026, 2, day, hour, minute).getTime();

describe('SHARING_DURATIONS', () => {
	test('ends after an hour, at the next local midnight, or never', () => {
		const endTimes = SHARING_DURATIONS.map(({ getEndsAt }) => getEndsAt(getInstant(3, 14, 20)));

		expect(endTimes).toEqual([getInstant(3, 15, 20), getInstant(4, 0), undefined]);
	});
});

describe('formatSharingEnd', () => {
	test.each([
		['no end', undefined, /^Until turned off$/],
		['midnight', getInstant(4, 0), /^Until the end of the day$/],
		['a time today', getInstant(3, 23, 45), /^Until (11:45\sPM|23:45)$/],
		['a time after midnight', getInstant(4, 0, 15), /^Until (12:15\sAM|00:15) tomorrow$/],
	])('describes %s', (_, endsAt, expected) => {
		expect(formatSharingEnd(endsAt, getInstant(3, 23, 15))).toMatch(expected);
	});
});

describe('applyPolicyChange', () => {
	const policy = { heartRate: true, heartRateEndsAt: 5, vitals: false };

	test('sets the end time only of the type that is turned on', () => {
		expect(applyPolicyChange(policy, { vitals: true, endsAt: 9 })).toEqual({
			heartRate: true,
			heartRateEndsAt: 5,
			vitals: true,
			vitalsEndsAt: 9,
		});
	});

	test.each([true, false])('clears the end time of a type that is set to %s', (heartRate) => {
		expect(applyPolicyChange(policy, { heartRate }).heartRateEndsAt).toBeUndefined();
	});
});
