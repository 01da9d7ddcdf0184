import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import { formatClockTime } from '@/lib/time';
import { APP_URL } from '@/lib/widgetSnapshot';

import { Avatar, Disc, FlexibleColumn, Frame, Icon, Label, PADDING, Row } from './parts';
import { SetupPrompt } from './SetupPrompt';
import { formatTripProgress, getEtaLabel } from './tripText';

const TRIP_HEIGHT = 96;
const MIN_WIDTH_FOR_AVATAR = 290;
const MARKER_SIZE = 24;
const TRACK_HEIGHT = 6;

function ProgressBar({ trip, colors, width }) {
	const markerOffset = trip.progress * (width - MARKER_SIZE);
	const track = {
		height: TRACK_HEIGHT,
		borderRadius: TRACK_HEIGHT / 2,
		marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2,
	};
	return (
		<OverlapWidget style={{ width, height: MARKER_SIZE }}>
			<FlexWidget style={{ ...track, width, backgroundColor: colors.border }} />
			<FlexWidget
				style={{ ...track, width: markerOffset + MARKER_SIZE / 2, backgroundColor: colors.tint }}
			/>
			<Disc
				size={MARKER_SIZE}
				style={{ marginLeft: markerOffset, backgroundColor: colors.primary }}
			>
				<Icon name={trip.mode} color={colors.white} size={14} />
			</Disc>
		</OverlapWidget>
	);
}

function TripSummary({ trip, colors, width, now }) {
	const etaLabel = getEtaLabel(trip, now);
	const etaTime = formatClockTime(trip.etaAt);
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: trip.person.url }}
			accessibilityLabel={`${trip.title} to ${trip.destination}. ${etaLabel} ${etaTime}. ${formatTripProgress(trip)}`}
			style={{ width: 'match_parent', flexGap: 3 }}
		>
			<Row style={{ flexGap: 10 }}>
				{width >= MIN_WIDTH_FOR_AVATAR && <Avatar person={trip.person} size={38} colors={colors} />}
				<FlexibleColumn>
					<Label text={trip.title} size={15} weight="semibold" color={colors.foreground} />
					<Label text={`to ${trip.destination}`} color={colors.muted} />
				</FlexibleColumn>
				<FlexWidget style={{ alignItems: 'flex-end' }}>
					<Label text={etaLabel} size={11} color={trip.isLate ? colors.warning : colors.muted} />
					<Label
						text={etaTime}
						size={19}
						weight="bold"
						color={trip.isLate ? colors.warning : colors.tint}
					/>
				</FlexWidget>
			</Row>
			<ProgressBar trip={trip} colors={colors} width={width} />
			<Label text={formatTripProgress(trip)} color={colors.muted} />
		</FlexWidget>
	);
}

export function TripWidget({ snapshot, colors, width, height, now }) {
	if (snapshot.trips.length === 0) {
		return (
			<SetupPrompt hint="No trip to follow" url={`${APP_URL}map`} {...{ colors, width, height }} />
		);
	}

	const trips = snapshot.trips.slice(0, Math.max(Math.floor((height - PADDING) / TRIP_HEIGHT), 1));
	return (
		<Frame
			url={trips[0].person.url}
			label="Trip"
			colors={colors}
			style={{ justifyContent: 'center', paddingVertical: 0, flexGap: 10 }}
		>
			{trips.map((trip) => (
				<TripSummary
					key={trip.id}
					trip={trip}
					colors={colors}
					width={width - 2 * PADDING}
					now={now}
				/>
			))}
		</Frame>
	);
}
