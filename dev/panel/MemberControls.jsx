import axios from 'axios';
import { reloadAppAsync } from 'expo';

import { deleteAccountData } from '@/stores/accountStorage';
import { TOKENS_KEY } from '@/stores/session';

import { PanelButton, PanelSection } from './controls';

const SEEDED_NAMES = ['Alex', 'Maya', 'Jonas', 'Priya', 'Dad', 'Theo', 'Noor'];

export function MemberControls({ fakes }) {
	async function signInAs(name) {
		const email = `${name.toLowerCase()}@example.com`;
		const { data: tokens } = await axios.post(`${fakes.serverUrl}/dev/sessions`, { email });
		await deleteAccountData(fakes.storage);
		await fakes.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
		await fakes.location.setPermission('always');
		await reloadAppAsync();
	}

	return (
		<PanelSection title="Sign in as">
			{SEEDED_NAMES.map((name) => (
				<PanelButton key={name} label={name} onPress={() => signInAs(name)} />
			))}
		</PanelSection>
	);
}
