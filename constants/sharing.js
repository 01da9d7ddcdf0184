/** The switches of a share policy, in display order. */
export const SHARING_TYPES = ['heartRate', 'vitals', 'location', 'trips'];

/** The switches that can have an end time, held in `${type}EndsAt`. */
export const TIMED_SHARING_TYPES = ['heartRate', 'vitals', 'location'];
