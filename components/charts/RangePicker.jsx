import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RANGE_DAYS } from '@/constants/metrics';
import { listRanges } from '@/lib/readings';

const RANGE_LABELS = { day: 'Day', week: '7 days', quarter: '90 days' };

/** Chooses a range of `metric`. One that is longer than `historyDays` opens the paywall. */
export function RangePicker({ metric, historyDays, value, onChange }) {
	const router = useRouter();
	const isLocked = (range) => RANGE_DAYS[range] > historyDays;
	const options = listRanges(metric).map((range) => ({
		value: range,
		label: RANGE_LABELS[range],
		...(isLocked(range) && {
			icon: Lock,
			accessibilityLabel: `${RANGE_LABELS[range]}, needs Plus`,
		}),
	}));
	return (
		<SegmentedControl
			label="Chart range"
			options={options}
			value={value}
			onChange={(range) =>
				isLocked(range) ? router.push('/paywall?reason=history') : onChange(range)
			}
		/>
	);
}
