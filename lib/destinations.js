/**
 * A destination is `{ name, lat, lng, kind, city? }`. `kind` is "station", "airport" or "landmark"
 * for a bundled place, "home" or "work" for a saved one, and "pin" for any other dropped pin.
 */

import { PLACES } from '@/constants/places';

import { getDistanceM } from './geo';
import { ARRIVAL_RADIUS_M } from './trips';

export const SAVED_DESTINATION_NAMES = { home: 'Home', work: 'Work' };

const MAX_RECENT_COUNT = 5;
const MAX_RESULT_COUNT = 20;

// Unicode decomposition leaves these letters unchanged.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', ø: 'o', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };

export const isSavedDestination = ({ kind }) => kind in SAVED_DESTINATION_NAMES;

const isSamePosition = (first, second) => first.lat === second.lat && first.lng === second.lng;

/** Splits `text` into lower-case words without accents or punctuation. */
function splitWords(text) {
	return text
		.toLowerCase()
		.normalize('NFKD')
		.replace(/[\p{M}'’]/gu, '')
		.replace(/[ßæøœłđı]/g, (letter) => LETTER_REPLACEMENTS[letter])
		.split(/[^\p{L}\p{N}]+/u)
		.filter(Boolean);
}

function matchesWords({ name, city = '', kind }, queryWords) {
	const words = splitWords(`${name} ${city} ${kind}`);
	return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/**
 * Returns those of `ownDestinations` and the bundled places in which each word of `query` starts a
 * word, nearest to `position` first. A blank `query` matches all.
 */
export function searchDestinations(query, position, ownDestinations = []) {
	const queryWords = splitWords(query);
	const places = PLACES.filter(
		(place) => !ownDestinations.some((own) => isSamePosition(own, place)),
	);
	const matches = [...ownDestinations, ...places].filter((place) =>
		matchesWords(place, queryWords),
	);
	if (position) {
		matches.sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
	}
	return matches.slice(0, MAX_RESULT_COUNT);
}

/** Puts `destination` first in `recents`. Home and Work have their own buttons, so are left out. */
export function addRecentDestination(recents, destination) {
	if (isSavedDestination(destination)) return recents;
	const others = recents.filter((recent) => !isSamePosition(recent, destination));
	return [destination, ...others].slice(0, MAX_RECENT_COUNT);
}

/** Tells whether `position`, which may be unknown, is already within the arrival radius. */
export function isAtDestination(position, destination) {
	return Boolean(position) && getDistanceM(position, destination) <= ARRIVAL_RADIUS_M;
}
