// Zod 4's entry points bundle all its locales, since Metro does not remove unused exports.
import { z } from 'zod/v3';

import { countCharacters, isBlank, normalizeCode } from '@/lib/text';

/** Builds a schema for trimmed user text. With `blankMessage`, the text is required. */
export function createTextSchema({ maxCount, blankMessage }) {
	return z
		.string()
		.trim()
		.refine((text) => !blankMessage || !isBlank(text), blankMessage)
		.refine((text) => countCharacters(text) <= maxCount, `Use ${maxCount} characters or fewer.`);
}

/** Builds a schema for a typed or pasted code that matches `pattern` once normalized. */
export function createCodeSchema(pattern, message) {
	return z.string().transform(normalizeCode).pipe(z.string().regex(pattern, message));
}
