export function createFakeBackground() {
	let wakeHandler;
	let isStarted = false;
	return {
		setWakeHandler(handler) {
			wakeHandler = handler;
		},
		async start() {
			isStarted = true;
		},
		async stop() {
			isStarted = false;
		},

		isStarted: () => isStarted,
		triggerWake: () => wakeHandler(),
	};
}
