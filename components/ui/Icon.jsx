import { useTheme } from '@/hooks/useTheme';

/** Draws the decorative lucide `icon` in the palette colour named `color`. */
export function Icon({ icon: LucideIcon, color = 'tint', size = 20, isFilled = false }) {
	const value = useTheme().colors[color];
	return (
		<LucideIcon
			aria-hidden
			color={value}
			fill={isFilled ? value : 'none'}
			size={size}
			style={{ flexShrink: 0 }}
		/>
	);
}
