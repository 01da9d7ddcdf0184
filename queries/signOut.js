import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';
import { showToast } from '@/lib/toast';

/** Sends what is queued. The mutation's data tells whether everything was sent. */
export function useFlushOutbox() {
	const { outbox } = useAccount();
	return useMutation({
		async mutationFn() {
			await outbox.flush();
			return outbox.store.getState().items.every((item) => item.errorCode);
		},
	});
}

/**
 * Revokes the session, which also ends an active trip and the device registration, then closes the
 * account. With `isForced`, the account closes even if the server was not reached.
 */
export function useSignOut() {
	const { api } = useAccount();
	const { session } = useApp();
	return useMutation({
		async mutationFn({ isForced }) {
			try {
				await api.signOut();
			} catch (error) {
				if (!isForced) throw error;
			}
			await session.clearTokens();
		},
		meta: { isErrorInline: true },
	});
}

export function useDeleteAccount() {
	const { api } = useAccount();
	const { session } = useApp();
	return useMutation({
		async mutationFn() {
			await api.deleteAccount();
			await session.clearTokens();
		},
		onSuccess: () => showToast('Your account is deleted.'),
	});
}
