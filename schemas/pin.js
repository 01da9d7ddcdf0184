import { z } from 'zod/v3';

import { createTextSchema } from './text';

export const pinFormSchema = z.object({ name: createTextSchema({ maxCount: 80 }) });
