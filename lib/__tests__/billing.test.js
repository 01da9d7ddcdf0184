import { ANNUAL_ID, MONTHLY_ID } from '@/jest/plusBuilders';

import { formatPlusThrough, getSavingPercent } from '../billing';

test.each([
	[29.99, 3.99, 37],
	[48, 5, 20],
	[3900, 500, 35],
	[47.88, 3.99, 0],
	[60, 3.99, 0],
])('%d a year against %d a month saves %i percent', (annualPrice, monthlyPrice, expected) => {
	const annual = { id: ANNUAL_ID, price: annualPrice };

	expect(getSavingPercent(annual, [annual, { id: MONTHLY_ID, price: monthlyPrice }])).toBe(
		expected,
	);
});

test.each([
	[['Maya'], 'Plus through Maya'],
	[['Maya', 'Jonas'], 'Plus through Maya and Jonas'],
	[['Maya', 'Jonas', 'Bea'], 'Plus through Maya and 2 others'],
])('the Plus friends %j read "%s"', (names, expected) => {
	expect(formatPlusThrough(names.map((displayName) => ({ displayName })))).toBe(expected);
});
