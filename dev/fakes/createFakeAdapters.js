import { createFakeBackground } from './background';
import { createFakeBilling } from './billing';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeHealth } from './health';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeWatch } from './watch';
import { createFakeWidgets } from './widgets';

/**
 * Creates a stand-in for each adapter. Below its adapter's functions, a fake has controls for the
 * developer panel and tests. Its state is kept in `storage`, so it survives a reload.
 */
export function createFakeAdapters({ serverUrl, storage }) {
	return {
		serverUrl,
		storage,
		deviceName: 'Development phone',
		background: createFakeBackground({ storage }),
		billing: createFakeBilling({ storage }),
		files: createFakeFiles({ storage }),
		haptics: createFakeHaptics({ storage }),
		health: createFakeHealth({ storage }),
		location: createFakeLocation({ storage }),
		map: createFakeMap({ storage }),
		network: createFakeNetwork({ storage }),
		photoPicker: createFakePhotoPicker({ storage }),
		push: createFakePush({ storage }),
		secureStorage: createFakeSecureStorage({ storage }),
		watch: createFakeWatch({ storage }),
		widgets: createFakeWidgets({ storage }),
	};
}
