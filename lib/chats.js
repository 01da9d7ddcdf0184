/** @typedef {import('@/api/schema').components['schemas']['Chat']} Chat */
/** @typedef {import('@/api/schema').components['schemas']['MessagePage']} MessagePage */

/** @param {Chat} chat */
export function getLastSequence(chat) {
	return chat.lastMessage?.sequence ?? 0;
}

/** Orders chats by their last message, the newest first and the empty ones last. */
export function sortChats(chats) {
	const getTime = (chat) => chat.lastMessage?.createdAt ?? 0;
	return [...chats].sort((first, second) => getTime(second) - getTime(first));
}

/**
 * Adds `message` to the newest page of a thread, unless it is there or belongs to an older page.
 * @param {MessagePage} page
 */
export function insertMessage(page, message) {
	const isOlder = page.hasMore && message.sequence < page.messages[0].sequence;
	if (isOlder || page.messages.some(({ id }) => id === message.id)) return page;
	const messages = [...page.messages, message];
	return { ...page, messages: messages.sort((first, second) => first.sequence - second.sequence) };
}

/**
 * Tells whether the newest page of a thread has every message up to `sequence`, without a gap.
 * @param {MessagePage} page
 */
export function isPageComplete({ messages, hasMore }, sequence) {
	const firstSequence = hasMore ? messages[0].sequence : 1;
	const lastSequence = messages.at(-1)?.sequence ?? 0;
	return lastSequence >= sequence && messages.length === lastSequence - firstSequence + 1;
}

/**
 * Sets `readAt` on the unread messages that `readerId` received, up to `sequence`.
 * @param {MessagePage} page
 */
export function applyReadReceipt(page, { readerId, sequence, readAt }) {
	const isNewlyRead = (message) =>
		message.senderId !== readerId && message.sequence <= sequence && !message.readAt;
	if (!page.messages.some(isNewlyRead)) return page;
	return {
		...page,
		messages: page.messages.map((message) =>
			isNewlyRead(message) ? { ...message, readAt } : message,
		),
	};
}

/** Returns the line that stands for `message` in the list of chats. */
export function formatMessagePreview({ kind, body }, isOwn) {
	if (kind === 'nudge') return isOwn ? 'You sent a nudge' : 'Nudged you';
	return isOwn ? `You: ${body}` : body;
}
