import { useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PRODUCTS, STORE_NAMES } from '@/constants/billing';
import { useOpenSubscriptions, useRestorePurchases } from '@/queries/billing';

import { BillingNotice } from './BillingNotice';
import { PlusBenefits } from './PlusBenefits';

const dateFormat = new Intl.DateTimeFormat(undefined, {
	year: 'numeric',
	month: 'short',
	day: 'numeric',
});

function PlanCard({ mark, title, description }) {
	return (
		<Card className="flex-row items-center gap-3.5">
			{mark}
			<View className="flex-1 gap-0.5">
				<Text role="heading" variant="subtitle">
					{title}
				</Text>
				<Text className="text-muted">{description}</Text>
			</View>
		</Card>
	);
}

function PlusPlan({ entitlement: { productId, store, expiresAt } }) {
	const openSubscriptions = useOpenSubscriptions();
	return (
		<>
			<PlanCard
				mark={<BrandMark size={52} />}
				title="Nearbeat Plus"
				description={`${PRODUCTS[productId].title} plan\nPaid until ${dateFormat.format(expiresAt)}`}
			/>
			<Section note="Plus renews unless you cancel it there. If it ends, you keep all your friends.">
				<List>
					<ListRow
						title={`Manage in ${STORE_NAMES[store]}`}
						trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
						onPress={() => openSubscriptions.mutate(store)}
					/>
				</List>
			</Section>
			<Section title="Your plan includes">
				<PlusBenefits />
			</Section>
		</>
	);
}

function FreePlan() {
	const router = useRouter();
	return (
		<>
			<PlanCard
				mark={<IconTile icon={Heart} color="heart" size={52} />}
				title="Free plan"
				description="Up to 5 friends and 7 days of history"
			/>
			<Section title="With Nearbeat Plus">
				<PlusBenefits />
			</Section>
			<Button label="Get Plus" onPress={() => router.push('/paywall')} />
		</>
	);
}

/** `entitlement` is null on the free plan. */
export function PlanDetails({ entitlement }) {
	const restore = useRestorePurchases();
	return (
		<>
			{entitlement ? <PlusPlan entitlement={entitlement} /> : <FreePlan />}
			<BillingNotice outcome={restore.data} error={restore.error} />
			<Button
				variant="secondary"
				label="Restore purchases"
				isLoading={restore.isPending}
				onPress={() => restore.mutate()}
			/>
		</>
	);
}
