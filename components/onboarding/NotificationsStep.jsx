import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import { List, ListRow } from '@/components/ui/List';
import { useAccount } from '@/hooks/useAccount';

import { OnboardingStep } from './OnboardingStep';

export function NotificationsStep({ step }) {
	const { notifications } = useAccount();
	const request = useMutation({
		mutationFn: notifications.requestPermission,
		onSuccess: () => step.goToNext(),
	});
	return (
		<OnboardingStep
			step={step}
			icon={Bell}
			title="Hear from your circle"
			message="Notifications never show a reading or the text of a message."
			action={{
				label: 'Allow notifications',
				isLoading: request.isPending,
				onPress: () => request.mutate(),
			}}
		>
			<List>
				<ListRow
					icon={MessageCircle}
					title="Messages and nudges"
					description="When a friend is thinking of you"
				/>
				<ListRow
					icon={Route}
					iconColor="success"
					title="Trips"
					description="When a friend sets out and arrives"
				/>
				<ListRow
					icon={UserRoundPlus}
					iconColor="sleep"
					title="Friend requests"
					description="When someone enters your code"
				/>
			</List>
		</OnboardingStep>
	);
}
