import { createAlertsApi } from './alerts';
import { createBillingApi } from './billing';
import { createFriendsApi } from './friends';
import { createLocationsApi } from './locations';
import { createMessagesApi } from './messages';
import { createNotificationsApi } from './notifications';
import { createPersonalDataApi } from './personalData';
import { createProfileApi } from './profile';
import { createReadingsApi } from './readings';
import { createRoutesApi } from './routes';
import { createSafetyApi } from './safety';
import { createSessionsApi } from './sessions';
import { createSharingApi } from './sharing';
import { createTripsApi } from './trips';

/** Creates every call of a signed-in account, on top of an authorized `sendRequest`. */
export function createApi(sendRequest) {
	return {
		...createAlertsApi(sendRequest),
		...createBillingApi(sendRequest),
		...createFriendsApi(sendRequest),
		...createLocationsApi(sendRequest),
		...createMessagesApi(sendRequest),
		...createNotificationsApi(sendRequest),
		...createPersonalDataApi(sendRequest),
		...createProfileApi(sendRequest),
		...createReadingsApi(sendRequest),
		...createRoutesApi(sendRequest),
		...createSafetyApi(sendRequest),
		...createSessionsApi(sendRequest),
		...createSharingApi(sendRequest),
		...createTripsApi(sendRequest),
	};
}
