import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Route from 'lucide-react-native/icons/route';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { PersonCardsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { isPermissionGranted } from '@/lib/locationRules';
import { showErrorToast } from '@/lib/toast';
import { useCircle } from '@/queries/circle';
import { useProfile } from '@/queries/profile';
import { useResumeSharing } from '@/queries/sharingPause';
import { useActiveTrip } from '@/queries/trips';

/** The frame of every step of Start Trip. */
export function StartTripSheet(props) {
	return (
		<Screen
			kind="sheet"
			header={<Header title="Share a trip" isSheet />}
			offlineMessage="Starting needs a connection."
			{...props}
		/>
	);
}

/** Returns the props of an `EmptyState` that says why no trip can start, or null. */
function useBlockingNotice(friends, isStarting) {
	const { location } = useAccount();
	const { permission, isPrecise } = useStore(location.store);
	const { isSharingPaused } = useProfile();
	const { resumeSharing, isResuming } = useResumeSharing();
	const activeTrip = useActiveTrip();

	if (activeTrip && !isStarting) {
		return {
			icon: Route,
			title: 'You’re already on a trip',
			message: `End your trip to ${activeTrip.destName} before you share another.`,
			action: { label: 'Show my trip', onPress: () => router.dismissTo('/map') },
		};
	}
	if (friends?.length === 0) {
		return {
			icon: UserRoundPlus,
			title: 'A trip needs a follower',
			message: 'Add a friend, and they can see when you set out and when you arrive.',
			action: { label: 'Add a friend', onPress: () => router.replace('/add-friend') },
		};
	}
	if (isSharingPaused) {
		return {
			icon: CirclePause,
			iconColor: 'warning',
			title: 'Sharing is paused',
			message: 'Resume to share a trip. Friends will see everything you share with them again.',
			action: { label: 'Resume sharing', isLoading: isResuming, onPress: resumeSharing },
		};
	}
	if (!isPermissionGranted(permission)) {
		const requestPermission = () => location.requestPermission('whileUsing').catch(showErrorToast);
		return {
			icon: MapPinOff,
			title: 'Location is off',
			message: 'A trip shows the friends you choose where you are, until you arrive or end it.',
			action: { label: 'Turn on location', onPress: requestPermission },
		};
	}
	if (!isPrecise) {
		return {
			icon: MapPinOff,
			title: 'Precise location is off',
			message: 'Nearbeat needs it to follow your way and tell when you’ve arrived.',
			action: { label: 'Open settings', onPress: () => location.openSettings() },
		};
	}
	return null;
}

/** Renders `children(friends)` once a trip can start, and until then what is missing. */
export function StartTripGate({ isStarting, children }) {
	const query = useCircle();
	const notice = useBlockingNotice(query.data, isStarting);
	if (query.data && !notice) return children(query.data);
	return (
		<StartTripSheet>
			<QueryContent
				query={query}
				skeleton={<PersonCardsSkeleton />}
				errorTitle="Couldn’t load your friends"
			>
				{() => <EmptyState {...notice} />}
			</QueryContent>
		</StartTripSheet>
	);
}
