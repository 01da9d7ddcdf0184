import { MAX_MESSAGE_LENGTH } from '@/constants/messages';

import { createTextSchema } from './text';

export const messageSchema = createTextSchema({
	maxCount: MAX_MESSAGE_LENGTH,
	blankMessage: 'Write a message.',
});
