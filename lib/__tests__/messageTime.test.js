import { formatMessageDay } from '../messageTime';

const NOW = Date.parse('2027-01-11T00:05');

test.each([
	['2027-01-11T00:01', /^Today$/],
	['2027-01-10T23:59', /^Yesterday$/],
	['2027-01-05T12:00', /^Tuesday$/],
	['2027-01-04T12:00', /^Jan\.? 4$/],
	['2026-12-30T12:00', /2026/],
])('the day of %s matches %s', (time, expected) => {
	expect(formatMessageDay(Date.parse(time), NOW)).toMatch(expected);
});
