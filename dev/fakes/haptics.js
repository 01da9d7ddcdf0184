/** Records each effect as `{ effect, playedAt }`. */
export function createFakeHaptics() {
	const playedEffects = [];
	const createPlayer = (effect) => async () => {
		playedEffects.push({ effect, playedAt: Date.now() });
	};
	return {
		playSelection: createPlayer('selection'),
		playSuccess: createPlayer('success'),
		playPulse: createPlayer('pulse'),

		listPlayedEffects: () => playedEffects,
	};
}
