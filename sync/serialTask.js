/**
 * Wraps `task` so that runs never overlap. Calls during a run cause one more run, and resolve once
 * it has finished. `task` receives a function that tells whether such a run is waiting.
 */
export function createSerialTask(task) {
	let isRequested = false;
	let runningTask = null;

	async function runWhileRequested() {
		try {
			while (isRequested) {
				isRequested = false;
				await task(() => isRequested);
			}
		} finally {
			runningTask = null;
		}
	}

	return function runTask() {
		isRequested = true;
		runningTask ??= Promise.resolve().then(runWhileRequested);
		return runningTask;
	};
}
