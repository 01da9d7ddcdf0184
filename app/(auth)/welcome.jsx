import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PreviewButton } from '@/components/preview/PreviewButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CircleIllustration } from '@/components/welcome/CircleIllustration';
import { useApp } from '@/hooks/useApp';
import { useIsCompact } from '@/hooks/useIsCompact';
import { mergeClassNames } from '@/lib/classNames';

export default function WelcomeScreen() {
	const router = useRouter();
	const isCompact = useIsCompact();
	const hasInvite = useStore(useApp().invite, ({ code }) => code !== null);
	return (
		<Screen
			contentClassName={mergeClassNames(
				'items-center justify-center pt-4',
				isCompact ? 'gap-4' : 'gap-7',
			)}
			footer={
				<View className={mergeClassNames('gap-2.5', !isCompact && 'px-2')}>
					{hasInvite && (
						<Banner
							icon={UserRoundPlus}
							color="tint"
							title="You’re invited"
							message="Sign in to accept."
						/>
					)}
					<Button icon={Mail} label="Continue with email" onPress={() => router.push('/sign-in')} />
					<PreviewButton />
					<Text variant="caption" className="pt-1 text-center">
						Not a medical device or an emergency service.
					</Text>
				</View>
			}
		>
			<CircleIllustration />
			<View className="gap-2.5">
				<Text role="heading" variant="display" className="text-center">
					Nearbeat
				</Text>
				<Text className={mergeClassNames('text-center text-muted', !isCompact && 'text-heading')}>
					{
						'Feel close to the people you love.\nShare your heartbeat and your way home, only with friends you choose.'
					}
				</Text>
			</View>
		</Screen>
	);
}
