import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { mergeClassNames } from '@/lib/classNames';

function ProgressDots({ index, count }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={`Step ${index + 1} of ${count}`}
			className="h-14 flex-1 flex-row items-center justify-center gap-1.5"
		>
			{Array.from({ length: count }, (_, dotIndex) => (
				<View
					key={dotIndex}
					className={mergeClassNames(
						'h-1.5 rounded-full',
						dotIndex === index ? 'w-6 bg-tint' : 'w-1.5 bg-muted/40',
					)}
				/>
			))}
		</View>
	);
}

function StepHeader({ step: { index, count, goToPrevious } }) {
	return (
		<View className="flex-row items-center px-2">
			<View className="w-11">
				{index > 0 && (
					<IconButton icon={ChevronLeft} label="Back" iconSize={28} onPress={goToPrevious} />
				)}
			</View>
			<ProgressDots index={index} count={count} />
			<View className="w-11" />
		</View>
	);
}

/**
 * One page of onboarding. `step` is `{ index, count, goToNext, goToPrevious }`, and `action` the
 * props of the main `Button`. The second button skips the page, unless `skipLabel` is null.
 */
export function OnboardingStep({
	step,
	icon,
	iconColor,
	title,
	message,
	action,
	skipLabel = 'Not now',
	children,
}) {
	const isCompact = useIsCompact();
	return (
		<Screen
			header={<StepHeader step={step} />}
			footer={
				<View className="gap-1">
					<Button {...action} />
					{skipLabel && <Button variant="link" label={skipLabel} onPress={step.goToNext} />}
				</View>
			}
		>
			<View className={mergeClassNames('items-center gap-2', isCompact ? 'pb-1' : 'pb-3 pt-2')}>
				{icon && !isCompact && <IconTile icon={icon} color={iconColor} size={64} />}
				<Text
					role="heading"
					variant={isCompact ? 'value' : 'title'}
					className={mergeClassNames('text-center', !isCompact && 'pt-2')}
				>
					{title}
				</Text>
				<Text className="text-center text-muted">{message}</Text>
			</View>
			{children}
		</Screen>
	);
}
