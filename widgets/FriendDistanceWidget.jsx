import { formatClockTime } from '@/lib/time';
import { APP_URL } from '@/lib/widgetSnapshot';

import { Avatar, COMPACT_HEIGHT, FlexibleColumn, Frame, Label, Measurement, Row } from './parts';
import { SetupPrompt } from './SetupPrompt';

function describePin(pin) {
	if (!pin) return 'No recent location';
	if (!pin.distance) return 'Turn on location to see how far';
	return `${pin.distance.text}, as of ${formatClockTime(pin.recordedAt)}`;
}

export function FriendDistanceWidget({ snapshot, friendId, colors, width, height }) {
	const frame = { colors, width, height };
	const person = snapshot.friends.find(({ id }) => id === friendId);
	if (!person) return <SetupPrompt hint="No friend chosen" url={APP_URL} {...frame} />;

	const pin = snapshot.pins.find((candidate) => candidate.person.id === person.id);
	const distance = pin?.distance;
	const summary = describePin(pin);
	return (
		<Frame
			url={person.url}
			label={`${person.name}, ${summary}`}
			colors={colors}
			style={{ justifyContent: 'space-between' }}
		>
			<Row style={{ flexGap: 7 }}>
				<Avatar person={person} size={height < COMPACT_HEIGHT ? 24 : 30} colors={colors} />
				<FlexibleColumn>
					<Label text={person.name} size={15} weight="semibold" color={colors.foreground} />
				</FlexibleColumn>
			</Row>
			{distance ? (
				<Measurement
					value={distance.value}
					unit={distance.unit}
					caption={`as of ${formatClockTime(pin.recordedAt)}`}
					color={colors.foreground}
					{...frame}
				/>
			) : (
				<Label text={summary} size={13} maxLines={2} color={colors.muted} />
			)}
		</Frame>
	);
}
