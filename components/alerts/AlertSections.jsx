import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { formatPlusThrough } from '@/lib/billing';

import { AlertRow } from './AlertRow';

const HEART_RATE_NOTE =
	'For friends who share their heart rate with you. Readings can arrive late or not at all, ' +
	'and an alert has no medical meaning. Don’t rely on Nearbeat in an emergency.';

export function AlertSections({ settings }) {
	const { plusFriends } = settings;
	return (
		<>
			{plusFriends.length > 0 && (
				<List>
					<ListRow
						icon={Sparkles}
						iconColor="sleep"
						title={formatPlusThrough(plusFriends)}
						description="Late trip, heart rate and sharing alerts cover only your friends with Plus."
					/>
				</List>
			)}
			<Section title="Trips you follow">
				<List>
					<AlertRow
						settings={settings}
						kind="tripUpdates"
						isFree
						icon={Route}
						iconColor="success"
						title="Departures and arrivals"
						description="Setting out and getting there"
					/>
					<AlertRow
						settings={settings}
						kind="tripLate"
						icon={ClockAlert}
						iconColor="warning"
						title="Trip running late"
						description="30 minutes past the estimate"
					/>
				</List>
			</Section>
			<Section title="Friends’ heart rate" note={HEART_RATE_NOTE}>
				<List>
					<AlertRow
						settings={settings}
						kind="hrHigh"
						icon={TrendingUp}
						iconColor="heart"
						title="High heart rate"
						description="Above a level you set"
						thresholdLabel="Tell me above"
					/>
					<AlertRow
						settings={settings}
						kind="hrLow"
						icon={TrendingDown}
						iconColor="heart"
						title="Low heart rate"
						description="Below a level you set"
						thresholdLabel="Tell me below"
					/>
				</List>
			</Section>
			<Section title="Sharing">
				<List>
					<AlertRow
						settings={settings}
						kind="resumedSharing"
						icon={RefreshCw}
						title="Resumed sharing"
						description="A friend shares with you again"
					/>
				</List>
			</Section>
		</>
	);
}
