import * as z from 'zod/mini';

import { createTextSchema } from './text';

export const pinFormSchema = z.object({ name: createTextSchema({ maxCount: 80 }) });
