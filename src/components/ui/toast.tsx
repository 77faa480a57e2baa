import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AboveKeyboard } from './above-keyboard';
import { Column } from './column';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

type Toast = {
	text: string;
	detail?: string;
	failed?: boolean;
	action?: { label: string; onPress: () => void };
};

const useToast = create<{ toast?: Toast; serial: number }>(() => ({ serial: 0 }));

export function showToast(toast: Toast): void {
	useToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

/** For a screen whose controls the toast would cover. */
export function hideToast(): void {
	useToast.setState({ toast: undefined });
}

const useFloating = create(() => ({ buttons: 0 }));

/** Keeps toasts clear of the floating "+", until the returned function is called. */
export function keepToastsAside(): () => void {
	useFloating.setState(({ buttons }) => ({ buttons: buttons + 1 }));
	return () => useFloating.setState(({ buttons }) => ({ buttons: buttons - 1 }));
}

const SHORT_MS = 5000;
const LONG_MS = 9000;
/** Above the tab bar and its "+", or a screen's main action. */
const CLEARANCE = 76;

export function ToastHost(): ReactNode {
	const { toast, serial } = useToast();
	const { bottom } = useSafeAreaInsets();
	return (
		<AboveKeyboard
			role="status"
			inset={bottom}
			style={[styles.layer, { bottom: bottom + CLEARANCE }]}
		>
			<Column>{toast && <ToastCard key={serial} {...toast} />}</Column>
		</AboveKeyboard>
	);
}

function ToastCard({ text, detail, failed, action }: Toast): ReactNode {
	const aside = useFloating(({ buttons }) => buttons > 0);
	useAnnouncement(detail ? `${text}. ${detail}` : text);
	useEffect(() => {
		const timer = setTimeout(hideToast, detail ? LONG_MS : SHORT_MS);
		return () => clearTimeout(timer);
	}, [detail]);

	return (
		<View
			className={clsx(
				'ms-5 min-h-14 flex-row flex-wrap content-center items-center justify-end rounded-button',
				failed ? 'bg-danger' : 'bg-ink',
				aside && !failed ? 'me-22' : 'me-5'
			)}
		>
			<View
				className={clsx(
					'max-w-full grow py-2.5 ps-4',
					action ? 'pe-1' : 'pe-4',
					detail && 'basis-2/3'
				)}
			>
				<Text variant="small" weight="medium" tone="canvas">
					{text}
				</Text>
				{detail !== undefined && (
					<Text variant="caption" tone="canvas">
						{detail}
					</Text>
				)}
			</View>
			{action && (
				<Touchable
					className="min-h-11 justify-center pe-4 ps-2"
					onPress={() => {
						hideToast();
						action.onPress();
					}}
				>
					<Text variant="small" weight="bold" tone="canvas" className="underline">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	layer: {
		position: 'absolute',
		start: 0,
		end: 0,
		flexDirection: 'row',
		justifyContent: 'center',
		pointerEvents: 'box-none',
	},
});
