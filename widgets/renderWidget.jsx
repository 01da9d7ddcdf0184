import palette from '@/constants/palette.json';
import { removeExpiredItems } from '@/lib/widgetSnapshot';

import { FriendDistanceWidget } from './FriendDistanceWidget';
import { FriendsMapWidget } from './FriendsMapWidget';
import { HeartRateWidget } from './HeartRateWidget';
import { TripWidget } from './TripWidget';

// The library calls these as plain functions: they cannot use hooks, fragments or return null.
const WIDGETS = {
	HeartRate: HeartRateWidget,
	FriendsMap: FriendsMapWidget,
	FriendDistance: FriendDistanceWidget,
	Trip: TripWidget,
};

/** Returns the Android widget `name` as it looks at `now`. `width` and `height` are in dp. */
export function renderWidget(name, { snapshot, scheme, now, ...props }) {
	const Widget = WIDGETS[name];
	return (
		<Widget
			snapshot={removeExpiredItems(snapshot, now)}
			colors={palette[scheme]}
			now={now}
			{...props}
		/>
	);
}
