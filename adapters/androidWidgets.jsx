import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import {
	registerWidgetConfigurationScreen,
	registerWidgetTaskHandler,
	requestWidgetUpdate,
} from 'react-native-android-widget';

import { EMPTY_SNAPSHOT, findNextChange } from '@/lib/widgetSnapshot';
import { FriendChoiceScreen } from '@/widgets/FriendChoiceScreen';
import { renderWidget } from '@/widgets/renderWidget';
import { describeTripNotification } from '@/widgets/tripText';

const LiveActivity = requireNativeModule('LiveActivity');

// Backups and transfers to a new phone omit the cache directory.
const getSnapshotFile = () => new File(Paths.cache, 'widget-snapshot.json');
const getChoiceFile = (widgetId) => new File(Paths.document, `widget-${widgetId}-friend.txt`);

function readSnapshot() {
	const file = getSnapshotFile();
	try {
		return file.exists ? JSON.parse(file.textSync()) : EMPTY_SNAPSHOT;
	} catch (error) {
		// An interrupted write must not leave the previous picture on the home screen.
		console.warn(error);
		return EMPTY_SNAPSHOT;
	}
}

function readFriendId(widgetId) {
	const file = getChoiceFile(widgetId);
	return file.exists ? file.textSync() : undefined;
}

/** Renders one widget, and sets the alarm that renders it again when an item expires. */
function renderAndSchedule({ widgetName, widgetId, width, height }) {
	// This file is imported on iOS too, where the module does not exist.
	const WidgetHost = requireNativeModule('WidgetHost');
	// A grant is lost at a reboot, and the user can have changed the launcher.
	WidgetHost.grantImageAccess();

	const snapshot = readSnapshot();
	const now = Date.now();
	const nextChangeAt = findNextChange(snapshot, now);
	if (Number.isFinite(nextChangeAt)) WidgetHost.scheduleUpdate(widgetId, nextChangeAt);

	const props = { snapshot, now, width, height, friendId: readFriendId(widgetId) };
	return {
		light: renderWidget(widgetName, { ...props, scheme: 'light' }),
		dark: renderWidget(widgetName, { ...props, scheme: 'dark' }),
	};
}

async function handleWidgetTask({ widgetAction, widgetInfo, renderWidget: drawWidget }) {
	if (widgetAction !== 'WIDGET_DELETED') {
		drawWidget(renderAndSchedule(widgetInfo));
		return;
	}
	const choiceFile = getChoiceFile(widgetInfo.widgetId);
	if (choiceFile.exists) choiceFile.delete();
}

function ConfigurationScreen({ widgetInfo, renderWidget: drawWidget, setResult }) {
	function chooseFriend(friendId) {
		getChoiceFile(widgetInfo.widgetId).write(friendId);
		drawWidget(renderAndSchedule(widgetInfo));
		setResult('ok');
	}
	return (
		<FriendChoiceScreen
			friends={readSnapshot().friends}
			friendId={readFriendId(widgetInfo.widgetId)}
			onChoose={chooseFriend}
			onCancel={() => setResult('cancel')}
		/>
	);
}

/** Android starts these without the app's screens, so the entry registers them. */
export function registerAndroidWidgets() {
	registerWidgetTaskHandler(handleWidgetTask);
	registerWidgetConfigurationScreen(ConfigurationScreen);
}

export const androidWidgets = {
	async saveSnapshot(snapshot) {
		getSnapshotFile().write(JSON.stringify(snapshot));
	},
	async reloadWidgets(names) {
		for (const widgetName of names) {
			await requestWidgetUpdate({ widgetName, renderWidget: renderAndSchedule });
		}
	},
	getMinReloadIntervalMs: () => 0,

	listLiveTripIds: () => LiveActivity.listTripIds(),
	showLiveTrip: (trip) => LiveActivity.showTrip(describeTripNotification(trip, Date.now())),
	endLiveTrip: (tripId) => LiveActivity.endTrip(tripId),
};
