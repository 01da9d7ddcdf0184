import { getNudgeRhythm, startPulses } from '../nudges';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
	[60, 6],
	[120, 12],
])('a heartbeat of %i bpm pulses %i times in six seconds', (bpm, expectedCount) => {
	const onPulse = jest.fn();

	startPulses(getNudgeRhythm(bpm), onPulse);
	jest.advanceTimersByTime(6000);

	expect(onPulse).toHaveBeenCalledTimes(expectedCount);
});

test('stopping cancels the remaining pulses', () => {
	const onPulse = jest.fn();
	const stopPulses = startPulses(getNudgeRhythm(60), onPulse);
	jest.advanceTimersByTime(1500);

	stopPulses();
	jest.runAllTimers();

	expect(onPulse).toHaveBeenCalledTimes(2);
});
