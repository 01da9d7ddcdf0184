import Clock from 'lucide-react-native/icons/clock';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { mergeClassNames } from '@/lib/classNames';
import { formatMessageDay, formatMessageTime } from '@/lib/messageTime';
import { formatClockTime } from '@/lib/time';

import { FailedMessageActions } from './FailedMessageActions';

function Separator({ instant }) {
	const now = useNow();
	return (
		<Text variant="caption" className="self-center pb-1 pt-3 text-center">
			{`${formatMessageDay(instant, now)} ${formatClockTime(instant)}`}
		</Text>
	);
}

function NudgeNotice({ text }) {
	return (
		<View className="my-1.5 max-w-full flex-row items-center gap-1.5 self-center rounded-full bg-card px-3 py-1.5">
			<Icon icon={Vibrate} color="muted" size={14} />
			<Text variant="caption" numberOfLines={1} className="shrink font-medium">
				{text}
			</Text>
		</View>
	);
}

function Bubble({ message: { kind, body }, isOwn, isFaded, senderName }) {
	const spokenText = `${senderName}: ${body}`;
	if (kind === 'reaction') {
		return (
			<Text
				aria-label={spokenText}
				role="img"
				allowFontScaling={false}
				className={mergeClassNames('text-[44px] leading-[56px]', isFaded && 'opacity-50')}
			>
				{body}
			</Text>
		);
	}
	const ownColor = isFaded ? 'bg-primary/30' : 'bg-primary';
	return (
		<View
			className={mergeClassNames(
				'max-w-[80%] rounded-[20px] px-3.5 py-2',
				isOwn ? ownColor : 'bg-card',
			)}
		>
			<Text
				selectable
				accessibilityHint={`From ${senderName}`}
				className={mergeClassNames('text-[16px] leading-[22px]', isOwn && !isFaded && 'text-white')}
			>
				{body}
			</Text>
		</View>
	);
}

function Receipt({ text, icon }) {
	return (
		<View className="flex-row items-center gap-1">
			{icon && <Icon icon={icon} color="muted" size={12} />}
			<Text variant="caption" className="text-[12px]">
				{text}
			</Text>
		</View>
	);
}

function ReadReceipt({ readAt }) {
	return <Receipt text={`Read ${formatMessageTime(readAt, useNow())}`} />;
}

/** One row of `buildThreadRows`. */
export const MessageRow = memo(function MessageRow({
	message,
	isOwn,
	status,
	hasSeparator,
	friendId,
	friendName,
}) {
	const isQueued = useIsOffline() && status === 'unsent';
	return (
		<View className={mergeClassNames('gap-1 py-[3px]', isOwn ? 'items-end' : 'items-start')}>
			{hasSeparator && <Separator instant={message.createdAt} />}
			{message.kind === 'nudge' ? (
				<NudgeNotice text={isOwn ? `You nudged ${friendName}` : `${friendName} nudged you`} />
			) : (
				<Bubble
					message={message}
					isOwn={isOwn}
					isFaded={isQueued || status === 'failed'}
					senderName={isOwn ? 'You' : friendName}
				/>
			)}
			{status === 'unsent' && <Receipt icon={Clock} text={isQueued ? 'Queued' : 'Sending…'} />}
			{status === 'delivered' && <Receipt text="Delivered" />}
			{status === 'read' && <ReadReceipt readAt={message.readAt} />}
			{status === 'failed' && <FailedMessageActions friendId={friendId} message={message} />}
		</View>
	);
});
