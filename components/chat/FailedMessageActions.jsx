import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDiscardMessage, useResendMessage } from '@/queries/messages';

/** Marks a message that the server refused. It stays until the user decides. */
export function FailedMessageActions({ friendId, message }) {
	const resendMessage = useResendMessage(friendId);
	const discardMessage = useDiscardMessage();
	return (
		<View className="-my-1.5 -mr-2 flex-row flex-wrap items-center justify-end gap-x-1">
			<Icon icon={CircleAlert} color="destructive" size={14} />
			<Text role="alert" variant="caption" className="pr-1 font-medium text-destructive">
				Not sent
			</Text>
			<Button
				variant="link"
				size="small"
				label="Try again"
				className="px-2"
				disabled={resendMessage.isPending}
				onPress={() => resendMessage.mutate(message)}
			/>
			<Button
				variant="link"
				size="small"
				label="Delete"
				className="px-2"
				onPress={() => discardMessage.mutate(message.id)}
			/>
		</View>
	);
}
