import { FormSheet } from '@/components/forms/FormSheet';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { useZodForm } from '@/hooks/useZodForm';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { nameFormSchema } from '@/schemas/profile';

export default function EditProfileScreen() {
	const { displayName } = useProfile();
	const { control, formState, handleSubmit } = useZodForm(nameFormSchema, { displayName });
	const updateProfile = useUpdateProfile();
	const submitName = handleSubmit((change) => updateProfile.mutate(change));

	return (
		<FormSheet
			title="Edit profile"
			hasChanges={formState.isDirty}
			isSaved={updateProfile.isSuccess}
			footer={<Button label="Save" isLoading={updateProfile.isPending} onPress={submitName} />}
		>
			<ProfileFields control={control} onSubmit={submitName} />
		</FormSheet>
	);
}
