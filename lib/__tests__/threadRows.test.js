import { USER_ID } from '@/jest/builders';
import { buildMessage } from '@/jest/chatBuilders';

import { buildThreadRows } from '../threadRows';

const buildRows = (messages, unsentItems = []) =>
	buildThreadRows({ messages, unsentItems, userId: USER_ID });

test('only the last read and the last delivered message have a status', () => {
	const messages = [{ readAt: 1 }, { readAt: 2 }, {}, {}].map(buildMessage);

	const statuses = buildRows(messages).map(({ status }) => status);

	expect(statuses).toEqual([undefined, 'read', undefined, 'delivered']);
});

test('a message that is both in the thread and in the outbox has one row', () => {
	const message = buildMessage();

	expect(buildRows([message], [{ payload: { message } }])).toHaveLength(1);
});

test.each([
	['2027-01-10T18:00', '2027-01-10T18:59', false],
	['2027-01-10T18:00', '2027-01-10T19:01', true],
	['2027-01-10T23:59', '2027-01-11T00:01', true],
])('between %s and %s, hasSeparator is %s', (firstTime, secondTime, expected) => {
	const messages = [firstTime, secondTime].map((time) =>
		buildMessage({ createdAt: Date.parse(time) }),
	);

	expect(buildRows(messages)[1].hasSeparator).toBe(expected);
});
