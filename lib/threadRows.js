import { isSameDay } from 'date-fns/isSameDay';

import { HOUR_MS } from '@/constants/time';

function startsNewPeriod(message, previous) {
	return (
		!previous ||
		message.createdAt - previous.createdAt > HOUR_MS ||
		!isSameDay(message.createdAt, previous.createdAt)
	);
}

/**
 * Builds the rows of a thread from the server's `messages`, oldest first, and the outbox's
 * `unsentItems`. `status` is "unsent" or "failed" for an outbox item, "read" for the last own
 * message that was read, and "delivered" for the last one that was not.
 */
export function buildThreadRows({ messages, unsentItems, userId }) {
	const ownMessages = messages.filter(
		({ senderId, kind }) => senderId === userId && kind !== 'nudge',
	);
	const lastRead = ownMessages.findLast(({ readAt }) => readAt);
	const lastOwn = ownMessages.at(-1);

	function getStatus(message) {
		if (message === lastRead) return 'read';
		return message === lastOwn ? 'delivered' : undefined;
	}

	// The socket can announce a message before the outbox has its response.
	const sentIds = new Set(ownMessages.map(({ id }) => id));
	const rows = [
		...messages.map((message) => ({
			message,
			isOwn: message.senderId === userId,
			status: getStatus(message),
		})),
		...unsentItems
			.filter(({ payload }) => !sentIds.has(payload.message.id))
			.map(({ payload, errorCode }) => ({
				message: payload.message,
				isOwn: true,
				status: errorCode ? 'failed' : 'unsent',
			})),
	];
	return rows.map((row, index) => ({
		...row,
		hasSeparator: startsNewPeriod(row.message, rows[index - 1]?.message),
	}));
}
