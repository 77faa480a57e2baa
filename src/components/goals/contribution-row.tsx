import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signedContribution } from '@/src/domain/goals/savings';
import type { Contribution } from '@/src/domain/records';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';
import type { Tone } from '@/src/theme/colours';

import { Disc, type Glyph } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

type Props = {
	contribution: Contribution;
	/** Says "You saved", for the goal's owner. */
	own?: boolean;
	/** Names the entry that it came with, when it has no note of its own. */
	entryName?: string;
	onPress?: () => void;
};

export function ContributionRow({ contribution, own, entryName, onPress }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { kind, date, from, entryId, note = entryName } = contribution;

	const describe = (): [title: string, Glyph, Tone] => {
		if (from) return [t('goals.row.from', { name: from.displayName }), Heart, 'income'];
		if (kind === 'deposit')
			return [t(own ? 'goals.row.youSaved' : 'goals.row.saved'), PiggyBank, 'saving'];
		if (entryId) return [t('goals.row.spent'), ShoppingBag, 'soft'];
		return [t(own ? 'goals.row.youTookOut' : 'goals.row.tookOut'), HandCoins, 'soft'];
	};
	const [title, glyph, tone] = describe();
	const day = dayName(t, formats, date);

	return (
		<Row
			title={title}
			detail={note ? formats.line([day, note]) : day}
			leading={<Disc glyph={glyph} tone={tone} />}
			value={
				<Text weight="semibold" tone={kind === 'deposit' ? 'saving' : 'ink'}>
					{formats.money(signedContribution(contribution), { signed: true })}
				</Text>
			}
			onPress={onPress}
		/>
	);
}
