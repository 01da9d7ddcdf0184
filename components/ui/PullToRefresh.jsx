import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
	const [isRefreshing, setIsRefreshing] = useState(false);
	const { colors } = useTheme();

	function handleRefresh() {
		setIsRefreshing(true);
		onRefresh().finally(() => setIsRefreshing(false));
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.muted}
			{...props}
		/>
	);
}
