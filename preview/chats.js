import { MINUTE_MS } from '@/constants/time';
import { sortChats } from '@/lib/chats';

import { DAD, JONAS, MAYA, PRIYA, THEO, USER } from './people';

/** A message is `[sender, minutes before Preview opened, body, kind]`, and "text" by default. */
const THREADS = [
	{
		friend: MAYA,
		unreadCount: 2,
		messages: [
			[MAYA, 52, 'Still on for ramen?'],
			[USER, 49, 'Yes! Meet at the station?'],
			[MAYA, 47, '👍', 'reaction'],
			[USER, 12, 'Share your trip so I know when to leave'],
			[MAYA, 5, 'Done. Taking the bike 🚲'],
			[MAYA, 4, 'Save me the seat by the window'],
		],
	},
	{
		friend: JONAS,
		unreadCount: 1,
		messages: [
			[USER, 210, 'Good luck today. You’ve got this'],
			[JONAS, 205, '🙏', 'reaction'],
			[JONAS, 38, 'Two exams down, one to go'],
			[JONAS, 37, undefined, 'nudge'],
		],
	},
	{
		friend: PRIYA,
		unreadCount: 0,
		messages: [
			[PRIYA, 330, 'On nights all week. Miss you!'],
			[USER, 325, 'Miss you too. Call on Sunday?'],
			[PRIYA, 320, '❤️', 'reaction'],
		],
	},
	{
		friend: DAD,
		unreadCount: 0,
		messages: [
			[DAD, 1520, 'Saw you got home safe. Thanks, kiddo'],
			[DAD, 1518, 'The tomatoes say hello'],
			[USER, 1490, 'Save some for me 🍅'],
		],
	},
	{ friend: THEO, unreadCount: 0, messages: [[THEO, 4400, 'Climbing next week?']] },
];

function buildMessagePage({ friend, messages: rows }, readSequence, openedAt) {
	const messages = rows.map(([sender, ageMin, body, kind = 'text'], index) => {
		const sequence = index + 1;
		const createdAt = openedAt - ageMin * MINUTE_MS;
		const readAt = sequence <= readSequence ? createdAt + MINUTE_MS : undefined;
		const id = `${friend.id}-message-${sequence}`;
		return { id, sequence, senderId: sender.id, kind, body, createdAt, readAt };
	});
	const lastMessage = messages.at(-1);
	const chat = {
		id: `${friend.id}-chat`,
		friend,
		lastMessage,
		unreadCount: messages.length - readSequence,
		friendReadSequence: lastMessage.sequence,
		friendReadAt: lastMessage.createdAt + MINUTE_MS,
	};
	return { chat, messages, hasMore: false };
}

/** Creates the reading calls of `api/messages`. A chat that has been opened stays read. */
export function createSampleChatsApi(openedAt) {
	const readSequences = new Map(
		THREADS.map(({ friend, messages, unreadCount }) => [friend.id, messages.length - unreadCount]),
	);

	function getPage(friendId) {
		const thread = THREADS.find(({ friend }) => friend.id === friendId);
		return buildMessagePage(thread, readSequences.get(friendId), openedAt);
	}

	return {
		listChats: async () => ({
			chats: sortChats(THREADS.map(({ friend }) => getPage(friend.id).chat)),
		}),
		listMessages: async (friendId) => getPage(friendId),
		async sendReadReceipt(friendId, { sequence }) {
			readSequences.set(friendId, sequence);
			return getPage(friendId).chat;
		},
	};
}
