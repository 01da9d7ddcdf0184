import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

function convertToDataUri(jpegBuffer) {
	const characters = Array.from(new Uint8Array(jpegBuffer), (byte) => String.fromCharCode(byte));
	return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
}

/** Returns an image URI for `avatarUrl`, or undefined. The picture is never written to disk. */
export function useAvatarUri(avatarUrl) {
	const { api } = useAccount();
	return useQuery({
		queryKey: ['avatars', avatarUrl],
		queryFn: avatarUrl ? async () => convertToDataUri(await api.getAvatar(avatarUrl)) : skipToken,
		// A new picture has a new URL.
		staleTime: 'static',
		meta: { isMemoryOnly: true },
	}).data;
}
