import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/errors';
import { useSendSignInCode } from '@/queries/signIn';
import { emailFormSchema, INVALID_EMAIL_MESSAGE } from '@/schemas/signIn';

export default function SignInScreen() {
	const router = useRouter();
	const { control, handleSubmit, setError } = useZodForm(emailFormSchema, { email: '' });
	const sendCode = useSendSignInCode();

	const submitEmail = handleSubmit(({ email }) =>
		sendCode.mutate(email, {
			onSuccess: () => router.push({ pathname: '/enter-code', params: { email } }),
			onError: (error) =>
				setError('email', {
					message:
						error.code === 'validation_failed' ? INVALID_EMAIL_MESSAGE : getErrorMessage(error),
				}),
		}),
	);

	return (
		<Screen
			header={<Header />}
			footer={<Button label="Send my code" isLoading={sendCode.isPending} onPress={submitEmail} />}
		>
			<Text role="heading" variant="title">
				What’s your email?
			</Text>
			<Text className="pb-3 text-muted">
				We’ll send you a 6-digit code. There’s no password to remember, and friends never see your
				address.
			</Text>
			<TextField
				control={control}
				name="email"
				label="Email"
				placeholder="name@example.com"
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
				returnKeyType="send"
				onSubmitEditing={submitEmail}
			/>
			<View className="items-center pt-3">
				<Text variant="caption" className="text-center">
					By continuing, you agree to our terms and privacy statement.
				</Text>
				<View className="flex-row flex-wrap justify-center">
					<Button
						variant="link"
						size="small"
						label="Terms"
						onPress={() => router.push('/legal/terms')}
					/>
					<Button
						variant="link"
						size="small"
						label="Privacy"
						onPress={() => router.push('/legal/privacy')}
					/>
				</View>
			</View>
		</Screen>
	);
}
