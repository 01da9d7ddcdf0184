import { findTypedEmoji } from '@/lib/status';

test.each([
	['🙂🦊', '🦊'],
	['🦊🙂', '🦊'],
	['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
	['🇨🇦', '🇨🇦'],
	['1️⃣', '1️⃣'],
	['🙂a', '🙂'],
	['7', '🙂'],
	['', '🙂'],
])('typing "%s" over 🙂 gives %s', (text, expected) => {
	expect(findTypedEmoji(text, '🙂')).toBe(expected);
});
