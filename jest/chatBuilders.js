import { randomUUID } from 'node:crypto';

import { USER_ID } from './builders';

const PAGE_SIZE = 50;

export function buildMessage(fields) {
	return {
		id: randomUUID(),
		sequence: 1,
		senderId: USER_ID,
		kind: 'text',
		body: 'Hello',
		createdAt: Date.now(),
		...fields,
	};
}

export function buildNotification(actor, fields) {
	return {
		id: randomUUID(),
		kind: 'message',
		actorId: actor.id,
		title: actor.displayName,
		body: 'Sent you a message.',
		path: `/chats/${actor.id}`,
		createdAt: Date.now(),
		...fields,
	};
}

/** Creates the server's side of the chat with `friend`: its `messages` and fake server `routes`. */
export function createFakeChat(friend) {
	const chatId = randomUUID();
	const messages = [];
	const listUnread = () =>
		messages.filter(({ senderId, readAt }) => senderId === friend.id && !readAt);
	const buildChat = () => ({
		id: chatId,
		friend: { id: friend.id, displayName: friend.displayName },
		lastMessage: messages.at(-1),
		unreadCount: listUnread().length,
		friendReadSequence: 0,
	});

	function addMessage(fields) {
		messages.push(buildMessage({ sequence: messages.length + 1, ...fields }));
		return messages.at(-1);
	}

	return {
		messages,
		addMessage,
		/** Adds a message from `friend`, and returns the event that announces it. */
		addFriendMessage(fields) {
			const message = addMessage({ senderId: friend.id, ...fields });
			return { chatId, friendId: friend.id, unreadCount: listUnread().length, message };
		},
		routes: {
			'GET /chats': () => ({ chats: [buildChat()] }),
			[`GET /chats/${friend.id}/messages`]({ params }) {
				const earlier = messages.filter(({ sequence }) => sequence < (params.before ?? Infinity));
				return {
					chat: buildChat(),
					messages: earlier.slice(-PAGE_SIZE),
					hasMore: earlier.length > PAGE_SIZE,
				};
			},
			[`POST /chats/${friend.id}/messages`]: ({ body }) => addMessage(body),
			[`POST /chats/${friend.id}/nudges`]: ({ body }) =>
				addMessage({ id: body.id, kind: 'nudge', body: undefined }),
			[`POST /chats/${friend.id}/read-receipts`]({ body }) {
				for (const message of listUnread()) {
					if (message.sequence <= body.sequence) message.readAt = Date.now();
				}
				return buildChat();
			},
		},
	};
}
