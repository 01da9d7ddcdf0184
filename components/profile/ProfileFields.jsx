import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useChooseAvatar, useDeleteAvatar, useProfile } from '@/queries/profile';

/** The photo, which is saved as soon as it is chosen, and the `displayName` field of `control`. */
export function ProfileFields({ control, onSubmit }) {
	const profile = useProfile();
	const typedName = useWatch({ control, name: 'displayName' }).trim();
	const chooseAvatar = useChooseAvatar();
	const deleteAvatar = useDeleteAvatar();

	return (
		<>
			<View className="items-center gap-3 py-2">
				<Avatar person={{ ...profile, displayName: typedName || 'You' }} size={104} />
				<View className="flex-row flex-wrap justify-center gap-2">
					<Button
						variant="secondary"
						size="small"
						label={profile.avatarUrl ? 'Change photo' : 'Add a photo'}
						isLoading={chooseAvatar.isPending}
						onPress={() => chooseAvatar.mutate()}
					/>
					{Boolean(profile.avatarUrl) && (
						<Button
							variant="destructive"
							size="small"
							label="Remove photo"
							isLoading={deleteAvatar.isPending}
							onPress={() => deleteAvatar.mutate()}
						/>
					)}
				</View>
			</View>
			<TextField
				control={control}
				name="displayName"
				label="Name"
				placeholder="What friends call you"
				hint="Shown to anyone you swap codes with."
				autoComplete="name"
				autoCapitalize="words"
				autoCorrect={false}
				returnKeyType="done"
				onSubmitEditing={onSubmit}
			/>
		</>
	);
}
