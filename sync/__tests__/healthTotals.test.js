import { setUpHealthImport } from '@/jest/healthImport';

const NOW = Date.parse('2027-01-11T18:00');

let health;
let runImport;

beforeEach(async () => {
	jest.spyOn(Date, 'now').mockReturnValue(NOW);
	({ health, runImport } = await setUpHealthImport());
});

afterEach(() => jest.restoreAllMocks());

function addSteps(value, time, device) {
	return health.addSample({ metric: 'steps', value, measuredAt: Date.parse(time), device });
}

function addSleep(minutes, endTime) {
	return health.addSample({ metric: 'sleepMin', value: minutes, measuredAt: Date.parse(endTime) });
}

test('steps are the aggregate of the store, not the sum of its devices', async () => {
	await addSteps(12_500, '2027-01-11T12:00', 'watch');
	await addSteps(12_200, '2027-01-11T12:00', 'phone');

	expect((await runImport()).readings).toMatchObject([{ type: 'steps', value: 12_500 }]);
});

test('a grown step total is sent with the time of the last sample', async () => {
	await addSteps(3000, '2027-01-11T09:00');
	await runImport();

	await addSteps(5000, '2027-01-11T17:00');

	expect((await runImport()).readings).toEqual([
		{
			type: 'steps',
			value: 8000,
			measuredAt: Date.parse('2027-01-11T17:00'),
			localDate: '2027-01-11',
			source: 'phone',
		},
	]);
});

test('steps are totalled per local day', async () => {
	await addSteps(400, '2027-01-10T23:30');
	await addSteps(100, '2027-01-11T00:30');

	expect((await runImport()).readings).toMatchObject([
		{ localDate: '2027-01-11', value: 100 },
		{ localDate: '2027-01-10', value: 400 },
	]);
});

test('a step sample that ends later today is not timed in the future', async () => {
	await addSteps(900, '2027-01-11T23:59');

	expect((await runImport()).readings).toMatchObject([{ value: 900, measuredAt: NOW }]);
});

test('a deletion sends only the total that it changes', async () => {
	const recordId = await addSteps(400, '2027-01-05T10:00');
	await addSteps(600, '2027-01-05T11:00');
	await addSteps(100, '2027-01-11T11:00');
	await runImport();

	await health.deleteSample('steps', recordId);

	expect((await runImport()).readings).toMatchObject([{ localDate: '2027-01-05', value: 600 }]);
});

test('deleting the only sleep of a day sends a total of 0 for that day', async () => {
	const recordId = await addSleep(409, '2027-01-05T05:49');
	await runImport();

	await health.deleteSample('sleepMin', recordId);

	expect((await runImport()).readings).toMatchObject([{ localDate: '2027-01-05', value: 0 }]);
});

test('sleep that continues after midnight moves to the wake date', async () => {
	await addSleep(50, '2027-01-10T23:50');
	await runImport();

	await addSleep(360, '2027-01-11T06:10');

	expect((await runImport()).readings).toMatchObject([
		{ localDate: '2027-01-10', value: 0 },
		{ localDate: '2027-01-11', value: 410 },
	]);
});
