import { DAY_MS, MINUTE_MS } from '@/constants/time';
import {
	ALERT_SETTINGS_KEY,
	buildAlertSettingsQuery,
	refetchAlertSettings,
} from '@/queries/alerts';
import { applyPlan, refetchPlanDependents } from '@/queries/billing';
import { PROFILE_KEY, refetchProfile } from '@/queries/profile';
import { subscribeToQueryData } from '@/queries/queryClient';
import { createBillingService } from '@/sync/billingService';

/** Refetches the profile when Plus expires, which no event announces, and follows plan changes. */
function watchPlan({ queryClient, onClose }) {
	let previousProfile = queryClient.getQueryData(PROFILE_KEY);
	let expiryTimer;

	function scheduleRefetch({ plan, planExpiresAt }) {
		clearTimeout(expiryTimer);
		if (plan !== 'plus') return;
		const remainingMs = planExpiresAt - Date.now();
		// The server still reports Plus after `planExpiresAt` when the phone's clock is ahead.
		const delayMs = remainingMs > 0 ? Math.min(remainingMs, DAY_MS) : MINUTE_MS;
		expiryTimer = setTimeout(() => refetchProfile(queryClient), delayMs);
	}

	const unsubscribe = subscribeToQueryData(queryClient, PROFILE_KEY, (profile) => {
		const hasPlanChanged =
			previousProfile && profile.planExpiresAt !== previousProfile.planExpiresAt;
		previousProfile = profile;
		if (hasPlanChanged) refetchPlanDependents(queryClient);
		scheduleRefetch(profile);
	});
	onClose(unsubscribe);
	onClose(() => clearTimeout(expiryTimer));
}

/** Submits the store's transactions and keeps the plan current. Returns the `BillingService`. */
export function connectBilling(account) {
	const { adapters, api, events, queryClient, userId, onWake, onClose } = account;
	const billingService = createBillingService({
		api,
		userId,
		billing: adapters.billing,
		onPlan: (plan) => applyPlan(queryClient, plan),
	});
	onWake(billingService.submitNewTransactions);
	onClose(adapters.billing.subscribe(billingService.submitNewTransactions));
	onClose(billingService.close);

	watchPlan(account);
	queryClient.setQueryDefaults(ALERT_SETTINGS_KEY, buildAlertSettingsQuery(api));
	for (const name of ['profile:changed', 'friend:changed', 'friend:removed']) {
		events.on(name, () => refetchAlertSettings(queryClient));
	}
	return billingService;
}
