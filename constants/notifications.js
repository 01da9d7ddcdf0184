/** The Android channels, which the user can silence one by one, and the kinds that each carries. */
export const NOTIFICATION_CHANNELS = [
	{ id: 'messages', name: 'Messages', kinds: ['message'] },
	{ id: 'nudges', name: 'Nudges', kinds: ['nudge'], vibrationPattern: [0, 80, 120, 160] },
	{ id: 'friends', name: 'Friend requests', kinds: ['friendRequest', 'friendAccepted'] },
	{
		id: 'trips',
		name: 'Trips',
		kinds: ['tripStarted', 'tripArrived', 'tripEnded', 'tripLate', 'tripReminder'],
	},
	{ id: 'alerts', name: 'Alerts', kinds: ['hrHigh', 'hrLow', 'resumedSharing'] },
];

export const DEFAULT_CHANNEL_ID = 'alerts';
