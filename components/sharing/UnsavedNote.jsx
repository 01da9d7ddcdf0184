import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/classNames';

/** Marks a change that has not reached the server. */
export function UnsavedNote({ hasIcon = true, className }) {
	return (
		<View role="status" className={mergeClassNames('flex-row items-center gap-1.5', className)}>
			{hasIcon && <Icon icon={CloudOff} color="warning" size={14} />}
			<Text variant="caption" className="shrink font-medium text-warning">
				Not saved yet
			</Text>
		</View>
	);
}
