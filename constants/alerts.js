/** The thresholds that the server accepts, in bpm. */
export const THRESHOLD_RANGES = { hrHigh: { min: 90, max: 220 }, hrLow: { min: 30, max: 80 } };

export const THRESHOLD_STEP = 5;
