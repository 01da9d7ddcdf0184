import { ProfileFields } from '@/components/profile/ProfileFields';
import { useZodForm } from '@/hooks/useZodForm';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { nameFormSchema } from '@/schemas/profile';

import { OnboardingStep } from './OnboardingStep';

/** The name that the server gives a new account. */
const DEFAULT_DISPLAY_NAME = 'New member';

export function NameStep({ step }) {
	const { displayName } = useProfile();
	const { control, formState, handleSubmit } = useZodForm(nameFormSchema, {
		displayName: displayName === DEFAULT_DISPLAY_NAME ? '' : displayName,
	});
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
			skipLabel={formState.isDirty ? null : undefined}
		>
			<ProfileFields control={control} onSubmit={submitName} />
		</OnboardingStep>
	);
}
