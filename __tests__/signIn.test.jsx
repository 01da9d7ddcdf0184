import { screen } from '@testing-library/react-native';

import { TOKENS } from '@/jest/builders';
import { createErrorResponse } from '@/jest/fakeServer';
import { pressButton, typeText } from '@/jest/interactions';
import { renderApp } from '@/jest/renderApp';

async function submitEmail(email, routes) {
	const app = await renderApp({
		isSignedIn: false,
		path: '/sign-in',
		routes: { 'POST /sign-in-codes': {}, 'POST /sessions': TOKENS, ...routes },
	});
	await typeText('Email', email);
	await pressButton('Send my code');
	return app;
}

test('a malformed email is refused without a request', async () => {
	const { server } = await submitEmail('alex@example');

	await screen.findByText('Enter an email address like name@example.com.');
	expect(server.listRequests('POST /sign-in-codes')).toEqual([]);
});

test('a pasted code signs in without a further tap', async () => {
	const { server } = await submitEmail(' Alex@Example.com ');

	await typeText('6-digit code', '123 456');

	await screen.findByLabelText('Step 1 of 3');
	expect(server.listRequests('POST /sessions')[0].body).toMatchObject({
		email: 'alex@example.com',
		code: '123456',
	});
});

test('an incorrect code is explained beside the field', async () => {
	await submitEmail('alex@example.com', {
		'POST /sessions': () => Promise.reject(createErrorResponse(401, 'code_incorrect')),
	});

	await typeText('6-digit code', '000000');

	expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('the terms open before signing in', async () => {
	await renderApp({ isSignedIn: false, path: '/sign-in' });

	await pressButton('Terms');

	expect(await screen.findByText('Terms of use')).toBeOnTheScreen();
});

test.each(['/no/such/screen', '/legal/unknown'])('%s leads back to Welcome', async (path) => {
	await renderApp({ isSignedIn: false, path });

	await pressButton('Back to Nearbeat');

	expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});
