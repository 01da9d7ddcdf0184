import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';

/** A switch that attaches `messages`, above a list of the ones that the moderator will see. */
export function AttachedMessagesField({ control, messages, person }) {
	const { value: messageIds, onChange } = useController({ control, name: 'messageIds' }).field;
	const attachedMessages = messages.filter(({ id }) => messageIds.includes(id));

	return (
		<View>
			<SwitchRow
				title="Attach recent messages"
				description={`Lets a moderator read the last ${formatCount(messages.length, 'message')}`}
				isOn={messageIds.length > 0}
				onChange={(isOn) => onChange(isOn ? messages.map(({ id }) => id) : [])}
			/>
			{attachedMessages.length > 0 && (
				<View className="mx-3.5 mb-3.5 gap-1.5 rounded-[10px] bg-background p-3">
					{attachedMessages.map(({ id, senderId, body }) => (
						<Text key={id} variant="caption" numberOfLines={2} className="text-left">
							<Text variant="caption" className="font-semibold text-foreground">
								{senderId === person.id ? person.displayName : 'You'}
							</Text>
							{`  ${body ?? 'Sent a nudge'}`}
						</Text>
					))}
				</View>
			)}
		</View>
	);
}
