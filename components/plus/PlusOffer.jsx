import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PRODUCTS } from '@/constants/billing';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useProducts, usePurchase, useRestorePurchases } from '@/queries/billing';

import { BillingNotice } from './BillingNotice';
import { PlusBenefits } from './PlusBenefits';
import { PlusHeading } from './PlusHeading';
import { ProductPicker, ProductPickerSkeleton } from './ProductPicker';

const REASON_MESSAGES = new Map([
	['friends', 'Your circle is full at 5 friends.'],
	['history', 'Look back further than 7 days.'],
	['alerts', 'That alert comes with Plus.'],
]);
const DEFAULT_MESSAGE = 'More room for the people you love.';
/** Below this usable height the prices come before the benefits, so that they need no scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

function useIsShortWindow() {
	const { height, fontScale } = useWindowDimensions();
	const { top, bottom } = useSafeAreaInsets();
	return (height - top - bottom) / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}

function FooterLink({ label, ...props }) {
	return <Button variant="link" size="small" label={label} className="px-2" {...props} />;
}

function getSubscribeLabel(product, outcome) {
	if (outcome === 'unconfirmed') return 'Try again';
	if (!product) return 'Subscribe';
	return `Subscribe for ${product.displayPrice} ${PRODUCTS[product.id].period}`;
}

/** The paywall of a free member. `reason` names the limit that opened it. */
export function PlusOffer({ reason }) {
	const router = useRouter();
	const isOffline = useIsOffline();
	const isShortWindow = useIsShortWindow();
	const productsQuery = useProducts();
	const purchase = usePurchase();
	const restore = useRestorePurchases();
	const [selectedId, setSelectedId] = useState();

	const products = productsQuery.data;
	const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
	const productsError = products ? null : productsQuery.error;
	const lastAction = restore.submittedAt > purchase.submittedAt ? restore : purchase;
	const isBusy = purchase.isPending || restore.isPending;

	const picker = products ? (
		<ProductPicker
			products={products}
			selectedId={product.id}
			disabled={isBusy}
			onSelect={setSelectedId}
		/>
	) : (
		productsQuery.isPending && <ProductPickerSkeleton />
	);

	const footer = (
		<>
			<BillingNotice
				outcome={lastAction.data}
				error={lastAction.error ?? (lastAction.data || isOffline ? null : productsError)}
			/>
			{productsError ? (
				<Button variant="secondary" label="Try again" onPress={() => productsQuery.refetch()} />
			) : (
				<Button
					label={getSubscribeLabel(product, purchase.data)}
					isLoading={purchase.isPending}
					disabled={!product || isOffline || restore.isPending}
					onPress={() => purchase.mutate(product.id)}
				/>
			)}
			<View className="-mb-2.5">
				<Text variant="caption" className="text-center">
					Renews automatically until you cancel.
				</Text>
				<View className="flex-row flex-wrap justify-center">
					<FooterLink
						label="Restore purchases"
						isLoading={restore.isPending}
						disabled={isOffline || purchase.isPending}
						onPress={() => restore.mutate()}
					/>
					<FooterLink label="Terms" onPress={() => router.push('/legal/terms')} />
					<FooterLink label="Privacy" onPress={() => router.push('/legal/privacy')} />
				</View>
			</View>
		</>
	);

	return (
		<Screen
			kind="sheet"
			header={<Header isSheet />}
			footer={footer}
			offlineMessage="Subscribing needs a connection."
			contentClassName="pb-1"
		>
			<PlusHeading title="Nearbeat Plus" message={REASON_MESSAGES.get(reason) ?? DEFAULT_MESSAGE} />
			{isShortWindow && picker}
			<PlusBenefits />
			{!isShortWindow && picker}
		</Screen>
	);
}
