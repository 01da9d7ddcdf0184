import { splitGraphemes } from 'unicode-segmenter/grapheme';

const EMOJI_PATTERN = /^(\p{Extended_Pictographic}|\p{Regional_Indicator}|[0-9#*]\uFE0F?\u20E3)/u;

export function formatStatus({ emoji, text }) {
	return `${emoji} ${text}`.trim();
}

/** Returns the emoji that was typed into a field that held `currentEmoji`, or else `currentEmoji`. */
export function findTypedEmoji(text, currentEmoji) {
	const emojis = [...splitGraphemes(text)].filter((character) => EMOJI_PATTERN.test(character));
	return emojis.find((emoji) => emoji !== currentEmoji) ?? currentEmoji;
}
