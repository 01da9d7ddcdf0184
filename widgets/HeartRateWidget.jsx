import { formatClockTime } from '@/lib/time';
import { APP_URL } from '@/lib/widgetSnapshot';

import { Frame, Icon, Label, Measurement, Row } from './parts';
import { SetupPrompt } from './SetupPrompt';

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });

export function HeartRateWidget({ snapshot: { heartRate }, now, ...frame }) {
	const url = `${APP_URL}health`;
	if (!heartRate) return <SetupPrompt hint="No recent reading" url={url} {...frame} />;

	const { colors } = frame;
	const isStale = now >= heartRate.staleAt;
	const caption = isStale
		? `last reading ${weekdayFormat.format(heartRate.measuredAt)}`
		: `measured ${formatClockTime(heartRate.measuredAt)}`;
	return (
		<Frame
			url={url}
			label={`My heart rate, ${heartRate.value} beats per minute, ${caption}`}
			colors={colors}
			style={{ justifyContent: 'space-between' }}
		>
			<Row style={{ flexGap: 6 }}>
				<Icon name="heart" color={colors.heart} size={14} />
				<Label text="My heart rate" size={13} weight="semibold" color={colors.heart} />
			</Row>
			<Measurement
				value={String(heartRate.value)}
				unit="bpm"
				caption={caption}
				color={isStale ? colors.muted : colors.foreground}
				{...frame}
			/>
		</Frame>
	);
}
