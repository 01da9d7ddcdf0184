import { FriendGate } from '@/components/friend/FriendGate';
import { SharingSwitch } from '@/components/sharing/SharingSwitch';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SHARING_TYPES } from '@/constants/sharing';

export default function SharingScreen() {
	return (
		<FriendGate>
			{(friend) => (
				<Screen header={<Header title={`Sharing with ${friend.displayName}`} />}>
					<Section title="You share">
						<List>
							{SHARING_TYPES.map((type) => (
								<SharingSwitch key={type} friend={friend} type={type} />
							))}
						</List>
					</Section>
				</Screen>
			)}
		</FriendGate>
	);
}
