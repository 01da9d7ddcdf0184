import { createStore } from 'zustand';

/** Creates the store whose `nudge` is the received message that is playing, or null. */
export function createNudgeStore() {
	const store = createStore(() => ({ nudge: null }));
	const playedIds = new Set();

	return Object.assign(store, {
		/** Plays `nudge` once, although both its event and its thread announce it. */
		playNudge(nudge) {
			if (playedIds.has(nudge.id)) return;
			playedIds.add(nudge.id);
			store.setState({ nudge });
		},
		stopNudge: () => store.setState({ nudge: null }),
	});
}
