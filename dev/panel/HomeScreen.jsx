import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { APP_URL } from '@/lib/widgetSnapshot';
import { describeTripNotification } from '@/widgets/tripText';

import { PanelButton } from './controls';
import { WidgetNode } from './WidgetNode';
import { buildWidgetTree, WIDGET_SIZES } from '../fakes/widgets';

const WALLPAPER_COLORS = { dark: ['#27406B', '#3B1F37'], light: ['#B9D3F5', '#F2CFE0'] };
const MARGIN = 20;
const GAP = 14;
const TYPICAL_SCREEN_WIDTH = 390;

/** On a narrow screen, the widgets shrink to about the smallest size that they allow. */
function getWidgetSize(name, screenWidth) {
	const { width, height } = WIDGET_SIZES[name];
	if (screenWidth >= TYPICAL_SCREEN_WIDTH) return { width, height };
	const rowWidth = screenWidth - 2 * MARGIN;
	return { width: width < rowWidth ? (rowWidth - GAP) / 2 : rowWidth, height: 110 };
}

function TripNotification({ trip, now }) {
	const { title, text, detail } = describeTripNotification(trip, now);
	return (
		<View className="w-full rounded-3xl bg-card px-4 py-3">
			<Text variant="caption" numberOfLines={1}>
				{detail}
			</Text>
			<Text className="font-semibold" numberOfLines={1}>
				{title}
			</Text>
			<Text>{text}</Text>
		</View>
	);
}

/** Shows the Android widgets and the ongoing notifications of the fake `widgets` adapter. */
export function HomeScreen({ widgets, onClose }) {
	const state = useStore(widgets.store);
	const now = useNow();
	const { scheme } = useTheme();
	const screenWidth = useWindowDimensions().width;

	function openUrl(url) {
		onClose();
		router.navigate(url.replace(APP_URL, '/'));
	}

	return (
		<LinearGradient colors={WALLPAPER_COLORS[scheme]} style={{ flex: 1 }}>
			<ScrollView contentContainerStyle={{ paddingVertical: 56, paddingHorizontal: MARGIN }}>
				<View className="flex-row flex-wrap justify-center" style={{ gap: GAP }}>
					{Object.keys(WIDGET_SIZES).map((name) => {
						const size = getWidgetSize(name, screenWidth);
						const tree = buildWidgetTree(name, state, { ...size, scheme, now });
						return (
							<Pressable
								key={name}
								role="button"
								aria-label={`${name} widget`}
								style={size}
								onPress={() => openUrl(tree.props.clickActionData.uri)}
							>
								<WidgetNode node={tree} />
							</Pressable>
						);
					})}
					{state.liveTrips.map((trip) => (
						<TripNotification key={trip.id} trip={trip} now={now} />
					))}
					<PanelButton label="Back to the app" onPress={onClose} />
				</View>
			</ScrollView>
		</LinearGradient>
	);
}
