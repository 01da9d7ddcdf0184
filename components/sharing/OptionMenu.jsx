import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/**
 * A chip that shows the `value` of the setting `label`, and opens a dialog of `choices`, each
 * `{ label, icon?, onSelect }`.
 */
export function OptionMenu({ icon, label, value, isHighlighted, title, message, choices }) {
	const [isOpen, setIsOpen] = useState(false);

	function selectChoice(choice) {
		setIsOpen(false);
		choice.onSelect();
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={`${label}: ${value}`}
				className="min-h-11 max-w-full justify-center active:opacity-60"
				onPress={() => setIsOpen(true)}
			>
				<View className="flex-row items-center gap-1 rounded-full bg-background py-1.5 pl-2.5 pr-2">
					<Icon icon={icon} color={isHighlighted ? 'tint' : 'muted'} size={13} />
					<Text variant="caption" className={isHighlighted ? 'shrink text-tint' : 'shrink'}>
						{value}
					</Text>
					<Icon icon={ChevronDown} color="muted" size={13} />
				</View>
			</Pressable>
			<Dialog isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} message={message}>
				{choices.map((choice) => (
					<Button
						key={choice.label}
						variant="secondary"
						icon={choice.icon}
						label={choice.label}
						onPress={() => selectChoice(choice)}
					/>
				))}
			</Dialog>
		</>
	);
}
