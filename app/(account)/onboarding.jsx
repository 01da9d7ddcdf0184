import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { DisclaimerStep } from '@/components/onboarding/DisclaimerStep';
import { HealthStep } from '@/components/onboarding/HealthStep';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { NotificationsStep } from '@/components/onboarding/NotificationsStep';
import { useFinishOnboarding, useNeedsOnboarding } from '@/queries/onboarding';
import { useProfile } from '@/queries/profile';

const PERMISSION_STEPS = [HealthStep, LocationStep, NotificationsStep];
const NEW_ACCOUNT_STEPS = [NameStep, ...PERMISSION_STEPS, DisclaimerStep];

export default function OnboardingScreen() {
	const { isOnboarded } = useProfile();
	const [steps] = useState(isOnboarded ? PERMISSION_STEPS : NEW_ACCOUNT_STEPS);
	const [index, setIndex] = useState(0);
	const needsOnboarding = useNeedsOnboarding();
	const finishOnboarding = useFinishOnboarding();

	useEffect(() => {
		if (index === 0) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			setIndex(index - 1);
			return true;
		});
		return () => subscription.remove();
	}, [index]);

	function goToNext() {
		if (index < steps.length - 1) setIndex(index + 1);
		else finishOnboarding.mutate();
	}

	if (!needsOnboarding) return <Redirect href="/" />;
	const Step = steps[index];
	return (
		<Step
			step={{ index, count: steps.length, goToNext, goToPrevious: () => setIndex(index - 1) }}
			isFinishing={finishOnboarding.isPending}
		/>
	);
}
