/** Returns `{ title, message, installLabel? }` if the phone has no usable health store. */
export function describeUnavailability(availability, storeName) {
	if (availability === 'missing') {
		return {
			title: `Set up ${storeName}`,
			message: `Nearbeat reads your health data from ${storeName}. Install or update it, then come back here.`,
			installLabel: `Get ${storeName}`,
		};
	}
	if (availability === 'unsupported') {
		return {
			title: 'No health data here',
			message: `${storeName} isn’t available on this device. You can still see what your friends share.`,
		};
	}
	return null;
}
