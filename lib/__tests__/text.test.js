import { countCharacters, getInitial, isBlank } from '@/lib/text';

test.each(['👨‍👩‍👧‍👦', '🇨🇦', 'e\u0301'])('%s counts as one character', (text) => {
	expect(countCharacters(text)).toBe(1);
});

test.each([
	['', true],
	[' \n\t', true],
	['\u200B\u3164', true],
	['❤️', false],
	[' a ', false],
])('isBlank(%j) is %s', (text, expected) => {
	expect(isBlank(text)).toBe(expected);
});

test.each([
	['émile', 'É'],
	['👨‍👩‍👧‍👦 Family', '👨‍👩‍👧‍👦'],
	['', ''],
])('the initial of "%s" is "%s"', (name, expected) => {
	expect(getInitial(name)).toBe(expected);
});
