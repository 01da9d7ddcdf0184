import { formatClockTime } from '@/lib/time';
import { APP_URL } from '@/lib/widgetSnapshot';

import { Disc, FlexibleColumn, Frame, Label, PADDING, Row } from './parts';
import { Radar } from './Radar';
import { SetupPrompt } from './SetupPrompt';

const ROW_HEIGHT = 42;
const MAX_ROW_COUNT = 5;
const RADAR_WIDTH_FRACTION = 0.4;

const formatPinTime = (pin) => `as of ${formatClockTime(pin.recordedAt)}`;

const describePin = (pin) =>
	[pin.person.name, pin.distance?.text, formatPinTime(pin)].filter(Boolean).join(', ');

function PinRow({ pin, colors }) {
	return (
		<Row style={{ height: ROW_HEIGHT, flexGap: 7 }}>
			<Disc size={8} style={{ backgroundColor: pin.person.color }} />
			<FlexibleColumn>
				<Row style={{ flexGap: 6 }}>
					<FlexibleColumn>
						<Label text={pin.person.name} size={14} weight="semibold" color={colors.foreground} />
					</FlexibleColumn>
					{pin.distance && <Label text={pin.distance.text} weight="semibold" color={colors.tint} />}
				</Row>
				<Label text={formatPinTime(pin)} size={11} color={colors.muted} />
			</FlexibleColumn>
		</Row>
	);
}

export function FriendsMapWidget({ snapshot, colors, width, height }) {
	const url = `${APP_URL}map`;
	if (snapshot.pins.length === 0) {
		return <SetupPrompt hint="No friends on the map" url={url} {...{ colors, width, height }} />;
	}

	const contentHeight = height - 2 * PADDING;
	const rowCount = Math.min(Math.max(Math.floor(contentHeight / ROW_HEIGHT), 1), MAX_ROW_COUNT);
	const pins = snapshot.pins.slice(0, rowCount);
	return (
		<Frame
			url={url}
			label={`Friends map. ${pins.map(describePin).join('. ')}`}
			colors={colors}
			style={{ flexDirection: 'row', alignItems: 'center', flexGap: 12 }}
		>
			<Radar
				pins={pins}
				position={snapshot.position}
				size={Math.round(Math.min(contentHeight, width * RADAR_WIDTH_FRACTION))}
				colors={colors}
			/>
			<FlexibleColumn>
				{pins.map((pin) => (
					<PinRow key={pin.person.id} pin={pin} colors={colors} />
				))}
			</FlexibleColumn>
		</Frame>
	);
}
