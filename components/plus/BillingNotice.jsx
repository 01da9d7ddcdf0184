import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/lib/errors';

const NOTICES = {
	cancelled: { icon: Info, color: 'muted', title: 'Cancelled', message: 'You weren’t charged.' },
	pending: {
		icon: Clock,
		title: 'Waiting for approval',
		message: 'Plus starts as soon as the store confirms your payment.',
	},
	unconfirmed: {
		icon: Clock,
		title: 'Almost there',
		message: 'Your purchase went through. We’ll keep trying to turn Plus on, at no extra charge.',
	},
	notFound: {
		icon: Info,
		color: 'muted',
		title: 'Nothing to restore',
		message: 'This store account has no active subscription.',
	},
	restored: { icon: CircleCheck, color: 'success', title: 'Your subscription is restored' },
};

/** Shows how a purchase or a restore ended: with `error`, or with the `outcome` it resolved to. */
export function BillingNotice({ outcome, error }) {
	const notice = error
		? { icon: CircleAlert, color: 'destructive', title: getErrorMessage(error) }
		: NOTICES[outcome];
	const title = notice?.title;

	useEffect(() => {
		if (title) AccessibilityInfo.announceForAccessibility(title);
	}, [title]);

	return notice ? <Banner {...notice} /> : null;
}
