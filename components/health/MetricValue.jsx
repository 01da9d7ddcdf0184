import { Fragment } from 'react';

import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';

/** Large numbers with small units. `parts` comes from `buildValueParts`. */
export function MetricValue({ parts, variant, isStale = false }) {
	return (
		<Text variant={variant} className={cn('font-bold', isStale && 'text-muted')}>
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
