import { Linking, Platform } from 'react-native';

import { billing } from '../billing';

const mockSubscription = { remove: jest.fn() };

jest.mock('expo', () => ({
	...jest.requireActual('expo'),
	requireNativeModule: () => ({ addListener: () => mockSubscription }),
}));

test("receipts are attributed to the platform's store", () => {
	expect(billing.storeId).toBe({ ios: 'apple', android: 'google' }[Platform.OS]);
});

test.each([
	['apple', 'https://apps.apple.com/account/subscriptions'],
	['google', 'https://play.google.com/store/account/subscriptions'],
])('a subscription from %s is managed at %s', async (storeId, expected) => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

	await billing.openSubscriptions(storeId);

	expect(openUrl).toHaveBeenLastCalledWith(expected);
});

test('unsubscribing removes the native listener', () => {
	billing.subscribe(jest.fn())();

	expect(mockSubscription.remove).toHaveBeenCalled();
});
