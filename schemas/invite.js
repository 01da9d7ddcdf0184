import { z } from 'zod/v3';

import { createCodeSchema } from './text';

/** Returns the code in a pasted invitation or invite link, or else `text` itself. */
function extractInviteCode(text) {
	return text.match(/invite\/(\w{8})/)?.[1] ?? text;
}

export const inviteFormSchema = z.object({
	inviteCode: z
		.string()
		.transform(extractInviteCode)
		.pipe(createCodeSchema(/^[A-Z0-9]{8}$/, 'An invite code has 8 letters and numbers.')),
});
