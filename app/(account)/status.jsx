import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { PersonSummary } from '@/components/circle/PersonSummary';
import { FormSheet } from '@/components/forms/FormSheet';
import { EmojiGrid } from '@/components/status/EmojiGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/useZodForm';
import { findTypedEmoji } from '@/lib/status';
import { countCharacters } from '@/lib/text';
import { useProfile } from '@/queries/profile';
import { useClearStatus, useOwnStatus, useSetStatus } from '@/queries/status';
import { MAX_STATUS_LENGTH, statusFormSchema } from '@/schemas/profile';

export default function StatusScreen() {
	const profile = useProfile();
	const status = useOwnStatus();
	const { control, formState, handleSubmit, setValue } = useZodForm(statusFormSchema, {
		emoji: status?.emoji ?? '🙂',
		text: status?.text ?? '',
	});
	const draft = useWatch({ control });
	const setStatus = useSetStatus();
	const clearStatus = useClearStatus();

	const submitStatus = handleSubmit((values) => setStatus.mutate(values));
	const setEmoji = (emoji) => setValue('emoji', emoji, { shouldDirty: true });

	return (
		<FormSheet
			title="Your status"
			hasChanges={formState.isDirty}
			isSaved={setStatus.isSuccess || clearStatus.isSuccess}
			footer={
				<Button label="Share status" isLoading={setStatus.isPending} onPress={submitStatus} />
			}
		>
			<View className="flex-row gap-2.5 pt-1.5">
				<View className="w-[72px]">
					<TextField
						control={control}
						name="emoji"
						label="Emoji"
						className="px-0 py-0 text-center text-[24px]"
						autoCorrect={false}
						selectTextOnFocus
						onChangeText={(text) => setEmoji(findTypedEmoji(text, draft.emoji))}
					/>
				</View>
				<View className="flex-1">
					<TextField
						control={control}
						name="text"
						label="What’s happening?"
						placeholder="Slow morning"
						hint={`${countCharacters(draft.text)} of ${MAX_STATUS_LENGTH}`}
						returnKeyType="done"
						onSubmitEditing={submitStatus}
					/>
				</View>
			</View>
			<EmojiGrid value={draft.emoji} onChange={setEmoji} />
			<Section title="What friends see" note="Everyone in your circle sees it for 24 hours.">
				<Card>
					<PersonSummary person={profile} status={draft} />
				</Card>
			</Section>
			{status && (
				<Button
					variant="destructive"
					label="Clear status"
					className="mt-1.5"
					isLoading={clearStatus.isPending}
					onPress={() => clearStatus.mutate()}
				/>
			)}
		</FormSheet>
	);
}
