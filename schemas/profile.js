import { z } from 'zod/v3';

import { createTextSchema } from './text';

export const MAX_STATUS_LENGTH = 60;

export const nameFormSchema = z.object({
	displayName: createTextSchema({ maxCount: 40, blankMessage: 'Enter a name your friends know.' }),
});

export const statusFormSchema = z.object({
	emoji: z.string(),
	text: createTextSchema({ maxCount: MAX_STATUS_LENGTH }),
});
