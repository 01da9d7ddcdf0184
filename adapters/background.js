import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'nearbeat-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

let wakeHandler;

TaskManager.defineTask(TASK_NAME, async () => {
	await wakeHandler();
	return BackgroundTask.BackgroundTaskResult.Success;
});

/** The periodic wake-up, whose timing the system decides. */
export const background = {
	setWakeHandler(handler) {
		wakeHandler = handler;
	},
	start: () =>
		BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
	stop: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
