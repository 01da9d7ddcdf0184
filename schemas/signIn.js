import { z } from 'zod/v3';

import { createCodeSchema } from './text';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailFormSchema = z.object({
	email: z
		.string()
		.trim()
		.toLowerCase()
		.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

export const signInCodeSchema = createCodeSchema(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const codeFormSchema = z.object({ code: signInCodeSchema });
