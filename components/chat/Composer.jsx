import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_MESSAGE_LENGTH } from '@/constants/messages';
import { useDraft } from '@/hooks/useDraft';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters, formatCount } from '@/lib/text';
import { useSendMessage } from '@/queries/messages';
import { messageSchema } from '@/schemas/message';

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
	const [draft, setDraft] = useDraft(friendId);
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
					keyboardAppearance={scheme}
					maxFontSizeMultiplier={2}
					placeholderTextColor={colors.muted}
					className="max-h-[124px] min-h-11 flex-1 rounded-[22px] bg-card px-4 py-3 font-normal text-[16px] leading-5 text-foreground outline-none"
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
