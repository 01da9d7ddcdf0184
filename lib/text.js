import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as the user sees them: a family emoji is one. */
export const countCharacters = countGraphemes;

/** Tells whether `text` has only whitespace and invisible characters. */
export function isBlank(text) {
	return /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u.test(text);
}

/** Removes the spaces, hyphens and invisible characters of a typed or pasted code. */
export function normalizeCode(text) {
	return text.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase();
}

export function getInitial(name) {
	const [firstCharacter = ''] = splitGraphemes(name);
	return firstCharacter.toUpperCase();
}

/** Returns "1 friend" or "2 friends". */
export function formatCount(count, noun) {
	return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
