import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_MESSAGE_LENGTH } from '@/constants/messages';
import { useDraft } from '@/hooks/useDraft';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters, formatCount } from '@/lib/text';
import { useSendMessage } from '@/queries/messages';
import { messageSchema } from '@/schemas/message';

const MIN_INPUT_HEIGHT = 44;
const MAX_INPUT_HEIGHT = 124;
const MAX_FONT_SCALE = 2;
const LENGTH_NOTICE_THRESHOLD = 100;

function LengthNotice({ text }) {
	const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text.trim());
	if (remainingCount > LENGTH_NOTICE_THRESHOLD) return null;
	if (remainingCount >= 0) {
		return (
			<Text variant="caption" className="px-4">
				{`${formatCount(remainingCount, 'character')} left`}
			</Text>
		);
	}
	return (
		<Text role="alert" variant="caption" className="px-4 text-destructive">
			{`Too long by ${formatCount(-remainingCount, 'character')}`}
		</Text>
	);
}

export function Composer({ friendId, onQueued }) {
	const { colors, scheme } = useTheme();
	const { fontScale } = useWindowDimensions();
	const [draft, setDraft] = useDraft(friendId);
	const [contentHeight, setContentHeight] = useState(MIN_INPUT_HEIGHT);
	const sendMessage = useSendMessage(friendId);
	const { success: isValid, data: body } = messageSchema.safeParse(draft);

	function sendDraft() {
		// Clearing first makes a second tap harmless.
		setDraft('');
		sendMessage.mutate(
			{ kind: 'text', body },
			{ onSuccess: onQueued, onError: () => setDraft(draft) },
		);
	}

	return (
		<View className="gap-1.5">
			<View className="flex-row items-end gap-2">
				<TextInput
					multiline
					aria-label="Message"
					placeholder="Message"
					value={draft}
					onChangeText={setDraft}
					onContentSizeChange={({ nativeEvent }) =>
						setContentHeight(nativeEvent.contentSize.height)
					}
					keyboardAppearance={scheme}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					placeholderTextColor={colors.muted}
					className="flex-1 rounded-[22px] bg-card px-4 py-3 font-normal text-[16px] text-foreground outline-none"
					style={{
						height: draft ? contentHeight : MIN_INPUT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE),
						minHeight: MIN_INPUT_HEIGHT,
						maxHeight: MAX_INPUT_HEIGHT,
					}}
				/>
				<IconButton
					icon={ArrowUp}
					label="Send"
					color="white"
					className="bg-primary"
					disabled={!isValid}
					onPress={sendDraft}
				/>
			</View>
			<LengthNotice text={draft} />
		</View>
	);
}
