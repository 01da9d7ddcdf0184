import { USER_ID } from '@/jest/builders';
import { buildMessage } from '@/jest/chatBuilders';

import { applyReadReceipt, insertMessage, isPageComplete } from '../chats';

function buildPage(sequences, hasMore = false) {
	return { messages: sequences.map((sequence) => buildMessage({ sequence })), hasMore };
}

test('a message that arrives out of order is inserted by its sequence', () => {
	const { messages } = insertMessage(buildPage([1, 3]), buildMessage({ sequence: 2 }));

	expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

test('a repeated message is not inserted', () => {
	const page = buildPage([1]);

	expect(insertMessage(page, { ...page.messages[0] })).toBe(page);
});

test('a message of an older page is not inserted', () => {
	const page = buildPage([51, 52], true);

	expect(insertMessage(page, buildMessage({ sequence: 7 }))).toBe(page);
});

test.each([
	{ sequences: [], hasMore: false, lastSequence: 0, expected: true },
	{ sequences: [51, 52], hasMore: true, lastSequence: 52, expected: true },
	{ sequences: [1, 2], hasMore: false, lastSequence: 3, expected: false },
	{ sequences: [1, 3], hasMore: false, lastSequence: 3, expected: false },
	{ sequences: [2], hasMore: false, lastSequence: 2, expected: false },
])(
	'isPageComplete is $expected for $sequences up to $lastSequence',
	({ sequences, hasMore, lastSequence, expected }) => {
		expect(isPageComplete(buildPage(sequences, hasMore), lastSequence)).toBe(expected);
	},
);

test('a receipt marks messages up to its sequence', () => {
	const receipt = { readerId: 'friend', sequence: 1, readAt: 5 };

	const { messages } = applyReadReceipt(buildPage([1, 2]), receipt);

	expect(messages.map(({ readAt }) => readAt)).toEqual([5, undefined]);
});

test('a receipt does not mark the messages that its reader sent', () => {
	const page = buildPage([1]);

	expect(applyReadReceipt(page, { readerId: USER_ID, sequence: 1, readAt: 5 })).toBe(page);
});
