import { createTextSchema } from './text';
import { MAX_MESSAGE_LENGTH } from '@/constants/messages';

export const messageSchema = createTextSchema({
	maxCount: MAX_MESSAGE_LENGTH,
	blankMessage: 'Write a message.',
});
