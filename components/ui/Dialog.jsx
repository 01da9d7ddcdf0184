import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { ThemeScope } from '@/components/shell/ThemeScope';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { useHideBackground } from './DialogBackground';
import { SampleDataBanner } from './SampleDataBanner';
import { Text } from './Text';
import { WindowOverlay } from './WindowOverlay';

/**
 * A modal question with `children` as its choices, above a cancel button. It renders in a portal,
 * outside the account and navigation contexts: pass `children` their data and callbacks as props.
 */
export function Dialog({ isOpen, onClose, title, message, cancelLabel = 'Cancel', children }) {
	const theme = useTheme();
	useHideBackground(isOpen);

	// The keyboard would cover the choices.
	useEffect(() => {
		if (isOpen) Keyboard.dismiss();
	}, [isOpen]);

	if (!isOpen) return null;
	return (
		<AlertDialog.Root open onOpenChange={onClose} style={{ position: 'absolute' }}>
			<AlertDialog.Portal>
				<WindowOverlay isModal>
					<ThemeScope theme={theme} style={StyleSheet.absoluteFill}>
						<View className="flex-1 items-center justify-center bg-black/60 px-6 py-12">
							<AlertDialog.Content
								aria-modal
								style={{ width: '100%', maxWidth: 360, maxHeight: '100%' }}
							>
								<View className="shrink overflow-hidden rounded-[20px] border border-border bg-background">
									<SampleDataBanner />
									<ScrollView contentContainerClassName="gap-2.5 p-4 pb-2">
										<AlertDialog.Title asChild>
											<Text variant="heading" className="pt-1 text-center">
												{title}
											</Text>
										</AlertDialog.Title>
										{Boolean(message) && (
											<AlertDialog.Description asChild>
												<Text className="pb-1.5 text-center text-muted">{message}</Text>
											</AlertDialog.Description>
										)}
										{children}
										<Button variant="link" label={cancelLabel} onPress={onClose} />
									</ScrollView>
								</View>
							</AlertDialog.Content>
						</View>
					</ThemeScope>
				</WindowOverlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
