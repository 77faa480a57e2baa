import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/src/components/ui/button';
import { Disc, Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Notice } from '@/src/components/ui/states';
import { Touchable } from '@/src/components/ui/touchable';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';

import { pledgeTitle } from './pledge-title';
import type { OpenPledge } from './use-open-pledges';

type Props = {
	pledge: OpenPledge;
	locked: boolean;
	onReceive: () => unknown;
	onPostpone: () => unknown;
	onDecline: () => unknown;
};

/** "Not yet" folds it to one line for the rest of the day. */
export function PledgeCard({ pledge, locked, onReceive, onPostpone, onDecline }: Props): ReactNode {
	const { t } = useTranslation();
	const title = pledgeTitle(t, useFormats(), pledge);
	const goal = useNotebook(({ goals }) => goals.get(pledge.goalId)?.name);
	const [unfolded, setUnfolded] = useState(false);

	if (pledge.postponed && !unfolded) {
		return (
			<Touchable aria-expanded={false} onPress={() => setUnfolded(true)}>
				<Notice icon={Heart} text={title}>
					<Icon glyph={ChevronDown} tone="soft" size={18} />
				</Notice>
			</Touchable>
		);
	}

	const { note } = pledge;
	const purpose =
		goal &&
		(note ? t('teen.pledge.forWithNote', { goal, note }) : t('teen.pledge.for', { goal }));
	return (
		<View role="group" aria-label={title} className="gap-3 rounded-card bg-income/10 p-4">
			<Row
				plain
				title={title}
				detail={purpose ?? note}
				leading={<Disc glyph={Heart} tone="income" size={40} />}
				trailing={
					<IconButton
						label={t('teen.pledge.decline')}
						icon={X}
						tone="soft"
						className="-mx-2 self-start"
						onPress={onDecline}
					/>
				}
			/>
			<View className="flex-row flex-wrap gap-3">
				<Button
					kind="secondary"
					label={t('teen.pledge.postpone')}
					className="min-w-28 shrink grow bg-canvas"
					onPress={() => {
						setUnfolded(false);
						onPostpone();
					}}
				/>
				<Button
					label={t('teen.pledge.receive')}
					className="min-w-28 shrink grow"
					disabled={locked}
					onPress={onReceive}
				/>
			</View>
		</View>
	);
}
