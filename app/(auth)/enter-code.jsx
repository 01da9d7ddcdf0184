import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { useSendSignInCode, useSignIn } from '@/queries/signIn';
import { codeFormSchema, signInCodeSchema } from '@/schemas/signIn';

export default function EnterCodeScreen() {
	const { email } = useLocalSearchParams();
	const { control, handleSubmit, reset, setError } = useZodForm(codeFormSchema, { code: '' });
	const signIn = useSignIn();
	const sendCode = useSendSignInCode();

	const onError = (error) => setError('code', { message: getErrorMessage(error) });
	const submitCode = handleSubmit(({ code }) => signIn.mutate({ email, code }, { onError }));

	function submitIfComplete(text) {
		if (signInCodeSchema.safeParse(text).success && !signIn.isPending) submitCode();
	}

	function resendCode() {
		reset();
		sendCode.mutate(email, { onSuccess: () => showToast('A new code is on its way.'), onError });
	}

	return (
		<Screen
			header={<Header />}
			footer={
				<Button
					label="Sign in"
					isLoading={signIn.isPending || signIn.isSuccess}
					onPress={submitCode}
				/>
			}
		>
			<Text role="heading" variant="title">
				Check your inbox
			</Text>
			<Text className="pb-3 text-muted">
				We sent a code to <Text className="font-medium">{email}</Text>. It works for 10 minutes.
			</Text>
			<TextField
				control={control}
				name="code"
				label="6-digit code"
				className="text-center font-semibold text-[26px] tracking-[6px]"
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				onChangeText={submitIfComplete}
			/>
			<Button
				variant="link"
				size="small"
				label="Send a new code"
				isLoading={sendCode.isPending}
				onPress={resendCode}
			/>
		</Screen>
	);
}
