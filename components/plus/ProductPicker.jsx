import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { PRODUCT_IDS, PRODUCTS } from '@/constants/billing';
import { getSavingPercent } from '@/lib/billing';
import { mergeClassNames } from '@/lib/classNames';

function ProductOption({ product, savingPercent, isSelected, ...props }) {
	const { title, period } = PRODUCTS[product.id];
	const saving = savingPercent > 0 && `save\u00A0${savingPercent}%`;
	const heading = saving ? `${title} · ${saving}` : title;
	return (
		<Card
			role="radio"
			aria-checked={isSelected}
			aria-label={`${heading}, ${product.displayPrice} ${period}`}
			className={mergeClassNames(
				'flex-1 border-2 px-3 py-2.5',
				isSelected ? 'border-tint' : 'border-card',
			)}
			{...props}
		>
			<View className="grow flex-row flex-wrap justify-between gap-x-1">
				<Text
					variant="caption"
					className={mergeClassNames('font-semibold', isSelected && 'text-foreground')}
				>
					{title}
				</Text>
				{saving && (
					<Text variant="caption" className="font-semibold text-success">
						{saving}
					</Text>
				)}
			</View>
			<Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit className="font-bold">
				{product.displayPrice}
			</Text>
			<Text variant="caption">{period}</Text>
		</Card>
	);
}

export function ProductPicker({ products, selectedId, disabled, onSelect }) {
	return (
		<View role="radiogroup" aria-label="Billing period" className="flex-row gap-2.5">
			{products.map((product) => (
				<ProductOption
					key={product.id}
					product={product}
					savingPercent={getSavingPercent(product, products)}
					isSelected={product.id === selectedId}
					disabled={disabled}
					onPress={() => onSelect(product.id)}
				/>
			))}
		</View>
	);
}

export function ProductPickerSkeleton() {
	return (
		<SkeletonGroup className="flex-row">
			{PRODUCT_IDS.map((productId) => (
				<Card key={productId} className="h-[86px] flex-1 justify-between">
					<Skeleton className="h-3 w-2/3" />
					<Skeleton className="h-5 w-1/2" />
					<Skeleton className="h-3 w-1/3" />
				</Card>
			))}
		</SkeletonGroup>
	);
}
