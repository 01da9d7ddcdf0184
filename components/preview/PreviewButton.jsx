import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { useApp } from '@/hooks/useApp';

export function PreviewButton() {
	const openPreview = useMutation({ mutationFn: useApp().accounts.openPreview });
	return (
		<Button
			variant="secondary"
			label="Preview with sample data"
			disabled={openPreview.isPending}
			onPress={() => openPreview.mutate()}
		/>
	);
}
