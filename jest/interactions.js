import { act, fireEvent, screen } from '@testing-library/react-native';

const PERMISSION_STEP_COUNT = 3;

/** Presses the button called `name`. Of several it takes the last, which is that of a dialog. */
export async function pressButton(name) {
	const buttons = await screen.findAllByRole('button', { name });
	// Awaiting the handler's promise inside `act` would deadlock if it depends on a render.
	await act(async () => void fireEvent.press(buttons.at(-1)));
}

export async function typeText(label, text) {
	const field = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(field, text));
}

export async function skipPermissionSteps() {
	for (let index = 0; index < PERMISSION_STEP_COUNT; index += 1) await pressButton('Not now');
}
