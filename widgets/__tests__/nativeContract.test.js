import fs from 'node:fs';
import path from 'node:path';

import { androidWidgets, appGroup } from '@/constants/widgets.json';
import {
	buildHeartRateReading,
	buildTestSnapshot,
	buildTravellingFriend,
} from '@/jest/widgetBuilders';
import { WIDGET_NAMES } from '@/lib/widgetReloads';
import { EMPTY_SNAPSHOT } from '@/lib/widgetSnapshot';

import { describeTripNotification } from '../tripText';

const readSource = (file) => fs.readFileSync(path.join(__dirname, '../..', file), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));

/** The type of each field of each struct, such as `STRUCTS.Pin.distance === 'Distance?'`. */
const STRUCTS = Object.fromEntries(
	listMatches(
		readSource('targets/widgets/Snapshot.swift'),
		/struct (\w+): Decodable {([^}]*)}/g,
	).map(([name, body]) => [
		name,
		Object.fromEntries(listMatches(body, /(?:let|var) (\w+): (\S+)/g)),
	]),
);

const SCALAR_CHECKS = {
	Bool: (value) => typeof value === 'boolean',
	Date: (value) => Number.isInteger(value) && value > Date.UTC(2020),
	Double: Number.isFinite,
	Int: Number.isInteger,
	String: (value) => typeof value === 'string',
	URL: (value) => /^nearbeat:\/\/\S*$/.test(value),
};

/** Lists where `value` differs from the Swift `type`. An optional may be absent if `isPartial`. */
function findMismatches(value, type, keyPath, isPartial) {
	if (type === undefined) return [`${keyPath} is not in the Swift struct`];
	if (value === undefined) return isPartial && type.endsWith('?') ? [] : [`${keyPath} is missing`];
	if (type.endsWith('?')) return findMismatches(value, type.slice(0, -1), keyPath, isPartial);
	if (type.startsWith('[')) {
		const items = isPartial ? value : [value[0]];
		return items.flatMap((item) => findMismatches(item, type.slice(1, -1), keyPath, isPartial));
	}
	if (type in SCALAR_CHECKS) return SCALAR_CHECKS[type](value) ? [] : [`${keyPath} is no ${type}`];
	return Object.keys({ ...value, ...STRUCTS[type] }).flatMap((key) =>
		findMismatches(value[key], STRUCTS[type][key], `${keyPath}.${key}`, isPartial),
	);
}

const sources = {
	friends: [buildTravellingFriend()],
	readings: [buildHeartRateReading({ value: 65.5 })],
};

test('a full snapshot has exactly the fields and types of the Swift structs', () => {
	expect(findMismatches(buildTestSnapshot(sources), 'Snapshot', 'snapshot', false)).toEqual([]);
});

test.each([
	['the empty snapshot', EMPTY_SNAPSHOT],
	['a snapshot without the own position', buildTestSnapshot({ ...sources, position: null })],
])('%s omits only fields that are optional in Swift', (_, snapshot) => {
	expect(findMismatches(snapshot, 'Snapshot', 'snapshot', true)).toEqual([]);
});

test.each(WIDGET_NAMES)('iOS has a widget of the kind %s', (name) => {
	expect(readSource(`targets/widgets/${name}Widget.swift`)).toContain(`kind: "${name}"`);
});

test('Android has a widget for each name', () => {
	expect(androidWidgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
});

test('the widget extension reads from the app group', () => {
	expect(readSource('targets/widgets/SnapshotFile.swift')).toContain(`"${appGroup}"`);
});

test('the app and the widget extension declare the same Live Activity attributes', () => {
	expect(readSource('modules/live-activity/ios/TripAttributes.swift')).toBe(
		readSource('targets/widgets/TripAttributes.swift'),
	);
});

test('a trip notification has the fields of the Kotlin record', () => {
	const source = readSource(
		'modules/live-activity/android/src/main/java/app/nearbeat/liveactivity/LiveActivityModule.kt',
	);
	const [trip] = buildTestSnapshot(sources).trips;

	expect(Object.keys(describeTripNotification(trip, Date.now()))).toEqual(
		listMatches(source, /@Field var (\w+)/g).flat(),
	);
});
