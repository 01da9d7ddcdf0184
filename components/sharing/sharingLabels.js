import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';

export const SHARING_LABELS = {
	heartRate: {
		title: 'Heart rate',
		description: 'Latest reading and history',
		icon: Heart,
		iconColor: 'heart',
	},
	vitals: {
		title: 'Vitals',
		description: 'Resting rate, steps, sleep, blood oxygen, blood pressure',
		icon: Activity,
		iconColor: 'oxygen',
	},
	location: {
		title: 'Location',
		description: 'Where you are and how far away',
		icon: MapPin,
		iconColor: 'tint',
	},
	trips: {
		title: 'Trips',
		description: 'Can follow trips you pick them for',
		icon: Route,
		iconColor: 'success',
	},
};

export const OFFLINE_SHARING_MESSAGE = 'You can turn sharing off, but not on.';
