import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** One of the equal-width buttons under a friend's name. */
export function ActionTile({ icon, label, onPress }) {
	return (
		<Card
			onPress={onPress}
			className="min-h-[62px] flex-1 items-center justify-center gap-1 px-0.5 py-2"
		>
			<Icon icon={icon} size={22} />
			<Text
				adjustsFontSizeToFit
				numberOfLines={1}
				maxFontSizeMultiplier={1.2}
				className="font-semibold text-[12px] text-tint"
			>
				{label}
			</Text>
		</Card>
	);
}
