export const MAX_MESSAGE_LENGTH = 1000;

export const REACTIONS = [
	{ emoji: '❤️', name: 'a heart' },
	{ emoji: '👍', name: 'a thumbs up' },
	{ emoji: '😂', name: 'a laugh' },
	{ emoji: '😮', name: 'a wow' },
	{ emoji: '🙏', name: 'thanks' },
];
