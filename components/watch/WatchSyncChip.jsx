import Watch from 'lucide-react-native/icons/watch';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNow } from '@/hooks/useNow';
import { formatAge, isReadingStale } from '@/lib/time';

/** When the watch app last sent measurements. Nothing if it never has. */
export function WatchSyncChip() {
	const { lastSyncedAt } = useStore(useAccount().watch.store);
	const now = useNow();
	const isCompact = useIsCompact();
	if (lastSyncedAt === null) return null;

	const age = formatAge(lastSyncedAt, now);
	return (
		<View
			accessible
			role="img"
			aria-label={`Watch synced ${age}`}
			className="shrink flex-row items-center gap-1 rounded-full bg-card px-2.5 py-1.5"
		>
			<Icon
				icon={Watch}
				color={isReadingStale(lastSyncedAt, now) ? 'muted' : 'success'}
				size={14}
			/>
			<Text variant="caption" numberOfLines={2} className="shrink font-semibold text-foreground">
				{isCompact ? age : `Synced ${age}`}
			</Text>
		</View>
	);
}
