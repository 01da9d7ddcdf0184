import { Fragment } from 'react';

import { Text } from '@/components/ui/Text';
import { mergeClassNames } from '@/lib/classNames';

/** Large numbers with small units. `parts` comes from `buildValueParts`. */
export function MetricValue({ parts, variant, isStale = false }) {
	return (
		<Text variant={variant} className={mergeClassNames('font-bold', isStale && 'text-muted')}>
			{parts.map(({ number, unit }, index) => (
				<Fragment key={unit}>
					{index > 0 ? ` ${number} ` : `${number} `}
					<Text variant="caption" maxFontSizeMultiplier={1.4} className="tracking-normal">
						{unit}
					</Text>
				</Fragment>
			))}
		</Text>
	);
}
