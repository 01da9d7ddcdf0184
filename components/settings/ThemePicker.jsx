import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useApp } from '@/hooks/useApp';
import { useAccountAction } from '@/hooks/usePreview';

const OPTIONS = [
	{ value: 'system', label: 'System', icon: Smartphone },
	{ value: 'light', label: 'Light', icon: Sun },
	{ value: 'dark', label: 'Dark', icon: Moon },
];

export function ThemePicker() {
	const { preferences } = useApp();
	const theme = useStore(preferences, (state) => state.theme);
	const setTheme = useAccountAction((value) => preferences.setState({ theme: value }));
	return <SegmentedControl label="Theme" options={OPTIONS} value={theme} onChange={setTheme} />;
}
