import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { useSendFriendRequest } from '@/queries/friendRequests';
import { inviteFormSchema } from '@/schemas/invite';

/** `linkedCode`, the code of an invite link, fills the field. Only the user sends the request. */
export function InviteCodeForm({ linkedCode = '' }) {
	const router = useRouter();
	const { control, formState, handleSubmit, reset, setError } = useZodForm(inviteFormSchema, {
		inviteCode: linkedCode,
	});
	const hasCode = useWatch({ control, name: 'inviteCode' }) !== '';
	const sendRequest = useSendFriendRequest();
	// A request that crosses theirs starts the friendship.
	const newFriendId = sendRequest.data?.state === 'active' ? sendRequest.data.person.id : null;
	const hasTypedCode = formState.isDirty && hasCode && !newFriendId;

	// Navigating in `onSuccess` would precede the render that disables `DiscardGuard`.
	useEffect(() => {
		if (newFriendId) router.replace(`/friends/${newFriendId}/sharing`);
	}, [newFriendId, router]);

	function onSuccess({ person, state }) {
		Keyboard.dismiss();
		reset({ inviteCode: '' });
		if (state !== 'active') showToast(`Request sent to ${person.displayName}.`);
	}

	function onError(error) {
		if (error.code === 'friend_limit_reached') router.push('/paywall?reason=friends');
		else setError('inviteCode', { message: getErrorMessage(error) });
	}

	const submitCode = handleSubmit((data) => sendRequest.mutate(data, { onSuccess, onError }));

	return (
		<View className="gap-2.5 pt-1.5">
			<TextField
				control={control}
				name="inviteCode"
				label="Friend’s code"
				placeholder="8 letters and numbers"
				hint="Nothing is shared until you turn it on."
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="send"
				onSubmitEditing={submitCode}
			/>
			<Button
				variant={hasCode ? 'primary' : 'secondary'}
				label="Send request"
				isLoading={sendRequest.isPending}
				onPress={submitCode}
			/>
			<DiscardGuard hasChanges={hasTypedCode} title="Discard the code you typed?" />
		</View>
	);
}
