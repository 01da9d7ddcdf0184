import { clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import typography from '@/constants/typography.json';

const resolveConflicts = extendTailwindMerge({
	extend: {
		theme: { borderRadius: ['card'] },
		classGroups: { 'font-size': [{ text: Object.keys(typography.fontSize) }] },
	},
});

/** Joins class names; of two that set the same style, the later wins. */
export function mergeClassNames(...classNames) {
	return resolveConflicts(clsx(classNames));
}
