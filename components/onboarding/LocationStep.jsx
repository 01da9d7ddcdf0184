import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import { List, ListRow } from '@/components/ui/List';
import { useAccount } from '@/hooks/useAccount';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { showErrorToast } from '@/lib/toast';

import { OnboardingStep } from './OnboardingStep';

const PRIVACY_ROW = {
	icon: EyeOff,
	iconColor: 'sleep',
	title: 'Private until you say so',
	description: 'Your location stays on this phone until you share or record it',
};

const PAGES = {
	whileUsing: {
		icon: MapPin,
		title: 'See who’s nearby',
		message: 'With your location, Nearbeat shows how far away your friends are.',
		actionLabel: 'Allow location',
		rows: [
			{ icon: Navigation, title: 'Distances', description: 'Worked out on your phone' },
			{
				icon: Route,
				iconColor: 'success',
				title: 'Trips',
				description: 'Show friends you’re on your way',
			},
			PRIVACY_ROW,
		],
	},
	always: {
		icon: Radar,
		title: 'Even from your pocket',
		message: 'Choose “Always” or “All the time” to use your location while Nearbeat is closed.',
		actionLabel: 'Allow always',
		skipLabel: 'Only while using',
		rows: [
			{
				icon: MapPin,
				title: 'Stay up to date',
				description: 'For the friends you share location with',
			},
			{
				icon: Flag,
				iconColor: 'success',
				title: 'Arrivals',
				description: 'Friends hear that you made it',
			},
			PRIVACY_ROW,
		],
	},
};

/** Asks for the permission "whileUsing" and, once that is granted, offers "always". */
export function LocationStep({ step }) {
	const { location } = useAccount();
	const permission = useLocationPermission();
	const [isRequesting, setIsRequesting] = useState(false);
	const level = permission === 'whileUsing' ? 'always' : 'whileUsing';
	const { actionLabel, rows, ...page } = PAGES[level];

	async function requestPermission() {
		setIsRequesting(true);
		await location.requestPermission(level).catch(showErrorToast);
		setIsRequesting(false);
		const hasSecondPage =
			level === 'whileUsing' && location.store.getState().permission === 'whileUsing';
		if (!hasSecondPage) step.goToNext();
	}

	const isSettled = permission === 'always' && !isRequesting;
	const action = isSettled
		? { label: 'Continue', onPress: step.goToNext }
		: { label: actionLabel, isLoading: isRequesting, onPress: requestPermission };

	return (
		<OnboardingStep step={step} action={action} {...page} {...(isSettled && { skipLabel: null })}>
			<List>
				{rows.map((row) => (
					<ListRow key={row.title} {...row} />
				))}
			</List>
		</OnboardingStep>
	);
}
