import { useProfile } from './profile';
import { useNow } from '@/hooks/useNow';

/** Returns the user's own status until it expires. */
export function useOwnStatus() {
	const { status } = useProfile();
	const now = useNow();
	return status?.expiresAt > now ? status : undefined;
}
