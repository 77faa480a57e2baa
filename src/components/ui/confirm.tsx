import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Backdrop } from './backdrop';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

type Question = {
	title: string;
	message?: string;
	/** The label of the button that says yes. */
	action: string;
	cancel?: string;
	destructive?: boolean;
};

const useQuestion = create<{ asked?: Question & { answer: (agreed: boolean) => void } }>(
	() => ({})
);

/** Asks before something that is hard to take back. `Alert.alert` would be silent in a browser. */
export function confirm(question: Question): Promise<boolean> {
	useQuestion.getState().asked?.answer(false);
	return new Promise((resolve) => {
		const answer = (agreed: boolean): void => {
			useQuestion.setState({ asked: undefined });
			resolve(agreed);
		};
		useQuestion.setState({ asked: { ...question, answer } });
	});
}

export function ConfirmHost(): ReactNode {
	const { t } = useTranslation();
	const { asked } = useQuestion();
	if (!asked) return null;
	const { title, message, action, cancel, destructive, answer } = asked;
	const decline = (): void => answer(false);
	return (
		<Overlay label={title} onClose={decline}>
			<View className="flex-1 items-center justify-center px-5 py-16">
				<Backdrop onPress={decline} />
				<ScrollView
					className="w-full max-w-88 grow-0 rounded-card border border-line bg-canvas"
					contentContainerClassName="gap-2 p-5"
				>
					<Text role="heading" aria-level={2} variant="heading">
						{title}
					</Text>
					{message !== undefined && <Text tone="soft">{message}</Text>}
					{/* The harmless answer comes first, so that it is the one with the focus. */}
					<View className="mt-3 flex-row flex-wrap-reverse gap-2">
						<Button
							kind="secondary"
							label={cancel ?? t('common.cancel')}
							onPress={decline}
							className="shrink grow"
						/>
						<Button
							kind={destructive ? 'destructive' : 'primary'}
							label={action}
							onPress={() => answer(true)}
							className="shrink grow"
						/>
					</View>
				</ScrollView>
			</View>
		</Overlay>
	);
}
