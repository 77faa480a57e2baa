import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { create } from 'zustand';

export type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

const useOpenCount = create(() => 0);

export function useOverlayOpen(): boolean {
	return useOpenCount((count) => count > 0);
}

/** Wraps the app, and hides it from screen readers while an overlay is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
	const covered = useOverlayOpen();
	return (
		<PortalProvider>
			{/* If it came and went with `aria-hidden`, every screen would be taken out and put back. */}
			<View collapsable={false} className="flex-1" aria-hidden={covered}>
				{children}
			</View>
		</PortalProvider>
	);
}

/** A layer over the whole app. It is no native modal, because iOS drops one that opens while another closes. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
	const close = useEffectEvent(onClose);
	useEffect(() => {
		Keyboard.dismiss();
		useOpenCount.setState((count) => count + 1);
		const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
			close();
			return true;
		});
		return () => {
			backButton.remove();
			useOpenCount.setState((count) => count - 1);
		};
	}, []);

	return (
		<Portal>
			<KeyboardAvoidingView
				behavior="padding"
				style={StyleSheet.absoluteFill}
				accessibilityViewIsModal
				onAccessibilityEscape={onClose}
			>
				<View className="flex-1">{children}</View>
			</KeyboardAvoidingView>
		</Portal>
	);
}
