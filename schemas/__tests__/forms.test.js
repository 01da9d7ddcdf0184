import { buildInvitationText } from '@/lib/invite';
import { inviteFormSchema } from '@/schemas/invite';
import { nameFormSchema, statusFormSchema } from '@/schemas/profile';
import { codeFormSchema, emailFormSchema } from '@/schemas/signIn';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each(['alex', 'alex@example', 'alex @example.com', ''])('the email %j is refused', (email) => {
	expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});

test.each(['123 456', '123-456', '\u200E123456\n'])('the sign-in code %j is normalized', (code) => {
	expect(codeFormSchema.parse({ code })).toEqual({ code: '123456' });
});

test.each([
	'abcd 2345',
	'ABCD–2345',
	'nearbeat://invite/ABCD2345',
	buildInvitationText('ABCD2345'),
])('the invite code is found in %j', (inviteCode) => {
	expect(inviteFormSchema.parse({ inviteCode })).toEqual({ inviteCode: 'ABCD2345' });
});

test.each(['ABCD234', 'ABCD23456', 'ABCD234!'])('the invite code %j is refused', (inviteCode) => {
	expect(inviteFormSchema.safeParse({ inviteCode }).success).toBe(false);
});

test.each([
	['40 family emoji', true, FAMILY_EMOJI.repeat(40)],
	['41 letters', false, 'a'.repeat(41)],
	['invisible characters', false, ' \u200B '],
])('a name of %s is valid: %s', (_, expected, displayName) => {
	expect(nameFormSchema.safeParse({ displayName }).success).toBe(expected);
});

test('a status can be an emoji without text', () => {
	expect(statusFormSchema.parse({ emoji: '☕', text: ' ' })).toEqual({ emoji: '☕', text: '' });
});
