import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { useFriend } from '@/queries/circle';
import { useCreateReport } from '@/queries/safety';
import { useRecentMessages } from '@/queries/threads';
import { reportFormSchema } from '@/schemas/report';

import { AttachedMessagesField } from './AttachedMessagesField';
import { ReasonField } from './ReasonField';

const MAX_ATTACHED_MESSAGE_COUNT = 20;
const EMPTY_REPORT = { reason: null, note: '', messageIds: [], shouldBlock: false };

function describeFailure(error, blockedName) {
	const summary = blockedName
		? `${blockedName} is blocked, but your report wasn’t sent.`
		: 'Your report wasn’t sent.';
	return `${summary} ${getErrorMessage(error)}`;
}

export function ReportForm({ userId, name }) {
	const router = useRouter();
	const { control, formState, handleSubmit } = useZodForm(reportFormSchema, EMPTY_REPORT);
	const messages = useRecentMessages(userId).slice(-MAX_ATTACHED_MESSAGE_COUNT);
	const [wasFriend] = useState(Boolean(useFriend(userId).data));
	const { createReport, isBlocked } = useCreateReport();

	// The screens beneath this sheet belong to the friend, who has just left the circle.
	const shouldOpenCircle = createReport.isSuccess && isBlocked && wasFriend;
	useEffect(() => {
		if (shouldOpenCircle) router.dismissTo('/');
	}, [router, shouldOpenCircle]);

	const submitReport = handleSubmit((report) =>
		createReport.mutate(
			{ ...report, targetId: userId },
			{ onSuccess: () => showToast('Thanks. A moderator will look at your report.') },
		),
	);

	const errorMessage =
		formState.errors.reason?.message ??
		(createReport.error && describeFailure(createReport.error, isBlocked && name));

	return (
		<FormSheet
			title={`Report ${name}`}
			offlineMessage="You can send this when you’re back."
			hasChanges={formState.isDirty && !createReport.isSuccess}
			isSaved={createReport.isSuccess && !shouldOpenCircle}
			footer={
				<>
					{errorMessage && (
						<Text role="alert" variant="caption" className="text-center text-destructive">
							{errorMessage}
						</Text>
					)}
					<Button label="Send report" isLoading={createReport.isPending} onPress={submitReport} />
				</>
			}
		>
			<ReasonField control={control} />
			<Section>
				<TextField
					control={control}
					name="note"
					label="Note (optional)"
					placeholder="What happened?"
					multiline
					textAlignVertical="top"
					className="max-h-44 min-h-[88px]"
				/>
			</Section>
			<Section note="They aren’t told who reported them, and moderators never see health data or locations. If you’re in danger, call your local emergency number.">
				<List>
					{!isBlocked && (
						<Controller
							control={control}
							name="shouldBlock"
							render={({ field }) => (
								<SwitchRow
									title={`Also block ${name}`}
									description="Ends all sharing and messages"
									isOn={field.value}
									onChange={field.onChange}
								/>
							)}
						/>
					)}
					{messages.length > 0 && (
						<AttachedMessagesField
							control={control}
							messages={messages}
							person={{ id: userId, displayName: name }}
						/>
					)}
				</List>
			</Section>
		</FormSheet>
	);
}
