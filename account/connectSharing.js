import { sendPolicyChange } from '@/queries/sharing';

/** Sends queued sharing changes. */
export function connectSharing(account) {
	const { events, outbox } = account;

	outbox.register('sharing', { send: (payload) => sendPolicyChange(account, payload) });

	events.on('friend:removed', ({ friendId }) =>
		outbox.discard(({ kind, payload }) => kind === 'sharing' && payload.friendId === friendId),
	);
}
