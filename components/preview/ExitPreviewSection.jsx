import { List, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useExitPreview } from '@/hooks/usePreview';

/** Replaces the Sign out row. */
export function ExitPreviewRow() {
	const exitPreview = useExitPreview();
	return (
		<ListRow
			title="Exit preview"
			description="Sign in to add your own friends"
			onPress={exitPreview}
		/>
	);
}

/** Replaces the Account section of Settings. */
export function ExitPreviewSection() {
	return (
		<Section title="Account" note="Everything here is made up, and none of it is saved.">
			<List>
				<ExitPreviewRow />
			</List>
		</Section>
	);
}
