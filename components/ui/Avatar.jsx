import { Image } from 'react-native';

import { getAvatarColor } from '@/lib/avatarColor';
import { useAvatarUri } from '@/queries/avatars';

import { InitialAvatar } from './InitialAvatar';

/** The photo of `person` (`{ id, displayName, avatarUrl? }`), or their initial. Decorative. */
export function Avatar({ person, size = 48 }) {
	const uri = useAvatarUri(person.avatarUrl);
	if (!uri)
		return (
			<InitialAvatar name={person.displayName} color={getAvatarColor(person.id)} size={size} />
		);
	return (
		<Image
			aria-hidden
			alt=""
			source={{ uri }}
			style={{ width: size, height: size, borderRadius: size / 2 }}
		/>
	);
}
