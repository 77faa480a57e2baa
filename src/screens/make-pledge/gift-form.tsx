import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoteBox } from '@/src/components/fields/note-box';
import { useChecks } from '@/src/components/fields/use-checks';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { LIMITS } from '@/src/domain/limits';
import { useKeypad } from '@/src/hooks/use-keypad';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';

import { KeypadScreen } from '../keypad/keypad-screen';

type Gift = { amountMinor: number; note?: string };

/** The form closes when `onSubmit` or `undo.onPress` resolves to true. */
type Props = {
	title: string;
	hint: string;
	action: string;
	stored?: Gift;
	onSubmit: (gift: Gift) => Promise<boolean>;
	undo?: { label: string; onPress: () => Promise<boolean> };
};

/** An amount and a note from a grown-up to a child: a promise, or an extra. */
export function GiftForm({ title, hint, action, stored, onSubmit, undo }: Props): ReactNode {
	const { t } = useTranslation();
	const amount = useKeypad(stored?.amountMinor, { maxMinor: LIMITS.amountMinor });
	const [note, setNote] = useState(stored?.note ?? '');
	const [typing, setTyping] = useState(false);
	const noteError = useChecks().text(note, { maxLength: LIMITS.noteLength });
	const leave = useLeaveGuard(
		amount.minor !== stored?.amountMinor || note !== (stored?.note ?? '')
	);

	return (
		<KeypadScreen
			header={<BackHeader title={title} />}
			amount={amount}
			hint={
				<Text tone="soft" align="center" className="pb-2.5">
					{hint}
				</Text>
			}
			typing={typing}
			invalid={noteError !== undefined}
			action={action}
			onSubmit={async (amountMinor) => (await onSubmit({ amountMinor, note })) && leave()}
		>
			<NoteBox value={note} onChange={setNote} error={noteError} onTyping={setTyping} />
			<View className="gap-2 px-5 pt-2">
				<Notice text={t('relative.noMoney')} />
				{undo && (
					<Button
						kind="quietDestructive"
						label={undo.label}
						onPress={async () => (await undo.onPress()) && leave()}
					/>
				)}
			</View>
		</KeypadScreen>
	);
}
