import * as z from 'zod/mini';

import { countCharacters, isBlank, normalizeCode } from '@/lib/text';

/** Builds a schema for trimmed user text. With `blankMessage`, the text is required. */
export function createTextSchema({ maxCount, blankMessage }) {
	return z.string().check(
		z.trim(),
		z.refine((text) => !blankMessage || !isBlank(text), blankMessage),
		z.refine((text) => countCharacters(text) <= maxCount, `Use ${maxCount} characters or fewer.`),
	);
}

/** Builds a schema for a typed or pasted code that matches `pattern` once normalized. */
export function createCodeSchema(pattern, message) {
	return z.string().check(z.overwrite(normalizeCode), z.regex(pattern, message));
}
