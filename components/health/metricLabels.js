import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Wind from 'lucide-react-native/icons/wind';

export const METRIC_LABELS = {
	hr: { title: 'Heart rate', icon: Heart, color: 'heart', unit: 'bpm' },
	restingHr: {
		title: 'Resting heart rate',
		shortTitle: 'Resting',
		icon: Activity,
		color: 'heart',
		unit: 'bpm',
	},
	steps: { title: 'Steps', icon: Footprints, color: 'steps', unit: 'steps' },
	sleepMin: { title: 'Sleep', icon: Moon, color: 'sleep', unit: 'min' },
	spo2: { title: 'Blood oxygen', icon: Wind, color: 'oxygen', unit: '%' },
	bp: { title: 'Blood pressure', icon: Gauge, color: 'pressure', unit: 'mmHg' },
};
