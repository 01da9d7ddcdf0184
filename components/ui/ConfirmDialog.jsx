import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before a destructive action. Other props go to `Dialog`. */
export function ConfirmDialog({ confirmLabel, onConfirm, isLoading, ...props }) {
	return (
		<Dialog {...props}>
			<Button
				variant="destructive"
				label={confirmLabel}
				isLoading={isLoading}
				onPress={onConfirm}
			/>
		</Dialog>
	);
}
