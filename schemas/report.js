import { z } from 'zod/v3';

import { createTextSchema } from './text';

export const reportFormSchema = z.object({
	reason: z.enum(['spam', 'harassment', 'impersonation', 'other'], { message: 'Choose a reason.' }),
	note: createTextSchema({ maxCount: 1000 }),
	messageIds: z.array(z.string()),
	shouldBlock: z.boolean(),
});
