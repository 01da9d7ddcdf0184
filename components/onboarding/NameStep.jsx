import { useWatch } from 'react-hook-form';

import { OnboardingStep } from './OnboardingStep';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useZodForm } from '@/hooks/useZodForm';
import { useUpdateProfile } from '@/queries/profile';
import { nameFormSchema } from '@/schemas/profile';

export function NameStep({ step }) {
	const { control, handleSubmit } = useZodForm(nameFormSchema, { displayName: '' });
	const displayName = useWatch({ control, name: 'displayName' });
	const updateProfile = useUpdateProfile();
	const submitName = handleSubmit((change) =>
		updateProfile.mutate(change, { onSuccess: step.goToNext }),
	);

	return (
		<OnboardingStep
			step={step}
			title="Make it yours"
			message="Add a name and a photo, so friends know it’s you."
			action={{ label: 'Continue', isLoading: updateProfile.isPending, onPress: submitName }}
			// Skipping would discard a typed name.
			skipLabel={displayName ? null : undefined}
		>
			<ProfileFields control={control} onSubmit={submitName} />
		</OnboardingStep>
	);
}
