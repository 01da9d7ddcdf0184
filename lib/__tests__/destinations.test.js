import { PLACES } from '@/constants/places';
import { addRecentDestination, searchDestinations } from '@/lib/destinations';
import { getDistanceM } from '@/lib/geo';

const TORONTO = { lat: 43.6532, lng: -79.3832 };
const DENVER = { lat: 39.74, lng: -104.99 };

const buildPin = (lat) => ({ kind: 'pin', name: `Pin ${lat}`, lat, lng: 10 });

test('at least 200 places are bundled', () => {
	expect(PLACES.length).toBeGreaterThanOrEqual(200);
});

test('the places of one city are within 70 km of each other', () => {
	const findFirstInCity = ({ city }) => PLACES.find((place) => place.city === city);

	const outliers = PLACES.filter((place) => getDistanceM(place, findFirstInCity(place)) > 70_000);

	expect(outliers).toEqual([]);
});

test.each([
	['  EIFFEL ', 'Eiffel Tower'],
	['sagrada familia', 'Sagrada Família'],
	['Cölosseum', 'Colosseum'],
	['kobenhavn', 'København H'],
	['krakow glowny', 'Kraków Główny'],
	["king's cross", 'King’s Cross'],
	['st. pancras', 'St Pancras International'],
	['sacre coeur', 'Sacré-Cœur'],
	['istanbul airport', 'İstanbul Airport (IST)'],
	['yyz', 'Pearson Airport Terminal 1 (YYZ)'],
	['london waterloo station', 'Waterloo'],
])('searching for "%s" finds %s', (query, expected) => {
	expect(searchDestinations(query, TORONTO)[0].name).toBe(expected);
});

test('the nearest match comes first', () => {
	expect(searchDestinations('union station', DENVER)[0].city).toBe('Denver');
});

test('a named pin can be found again', () => {
	const pin = { ...buildPin(50), name: 'Nan’s house' };

	expect(searchDestinations('nans', TORONTO, [pin])).toEqual([pin]);
});

test('a recent place is found once', () => {
	const [tower] = searchDestinations('cn tower', TORONTO);

	expect(searchDestinations('cn tower', TORONTO, [{ ...tower }])).toHaveLength(1);
});

test('a repeated destination moves to the front of the recents', () => {
	const recents = addRecentDestination([buildPin(1), buildPin(2)], buildPin(2));

	expect(recents).toEqual([buildPin(2), buildPin(1)]);
});

test('the recents keep the last five destinations', () => {
	const recents = [1, 2, 3, 4, 5, 6].map(buildPin).reduce(addRecentDestination, []);

	expect(recents.map(({ lat }) => lat)).toEqual([6, 5, 4, 3, 2]);
});
