import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { Icon } from '@/components/ui/Icon';
import { useOverlayTop } from '@/components/ui/SampleDataBanner';
import { Text } from '@/components/ui/Text';
import { WindowOverlay } from '@/components/ui/WindowOverlay';

/** A dismissed toast stays mounted off screen, where a screen reader would still reach it. */
function ToastCard({ icon, color, toast: { text1: text, isVisible } }) {
	if (!text) return null;
	return (
		<View
			role="alert"
			aria-hidden={!isVisible}
			className="mx-4 max-w-[92%] flex-row items-center gap-2.5 rounded-card border border-border bg-card px-4 py-3 shadow-lg shadow-black/30"
		>
			<Icon icon={icon} color={color} />
			<Text className="shrink font-medium">{text}</Text>
		</View>
	);
}

const TOAST_VIEWS = {
	success: (toast) => <ToastCard icon={CircleCheck} color="success" toast={toast} />,
	info: (toast) => <ToastCard icon={Info} color="tint" toast={toast} />,
	error: (toast) => <ToastCard icon={CircleAlert} color="destructive" toast={toast} />,
};

function announceToast({ text1 }) {
	if (text1) AccessibilityInfo.announceForAccessibility(text1);
}

export function ToastHost() {
	const top = useOverlayTop();
	return (
		<WindowOverlay>
			<Toast config={TOAST_VIEWS} topOffset={top + 12} onShow={announceToast} />
		</WindowOverlay>
	);
}
