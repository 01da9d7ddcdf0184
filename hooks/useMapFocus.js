import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Returns `[focus, setFocus]` for the Map tab (see `getFocusCamera`). A link with `?friendId=`
 * focuses that friend. The parameter is then cleared, so that the same link works again.
 */
export function useMapFocus() {
	const navigation = useNavigation();
	const { friendId } = useLocalSearchParams();
	const [appliedFriendId, setAppliedFriendId] = useState(undefined);
	const [focus, setFocus] = useState({ kind: 'overview' });

	if (friendId !== appliedFriendId) {
		setAppliedFriendId(friendId);
		if (friendId) setFocus({ kind: 'friends', friendIds: [friendId] });
	}

	useEffect(() => {
		if (friendId) navigation.setParams({ friendId: undefined });
	}, [friendId, navigation]);

	return [focus, setFocus];
}
