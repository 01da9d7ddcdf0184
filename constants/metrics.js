/** The kinds of health data, in display order. */
export const METRICS = ['hr', 'restingHr', 'steps', 'sleepMin', 'spo2', 'bp'];

/** The reading types that make up the `bp` metric. Every other metric is a reading type itself. */
export const PRESSURE_TYPES = ['bpSys', 'bpDia'];

/** The metrics that have one total per local day instead of samples. */
export const TOTAL_METRICS = ['steps', 'sleepMin'];

/** The length of each history range. */
export const RANGE_DAYS = { day: 1, week: 7, quarter: 90 };

/** The metrics with one value per day, which have no `day` range. */
export const DAILY_METRICS = ['restingHr', ...TOTAL_METRICS];

/** The length of one point in the `day` range. */
export const BUCKET_MINUTES = 30;
