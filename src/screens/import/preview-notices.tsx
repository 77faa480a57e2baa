import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/states';
import type { ReviewRow } from '@/src/domain/imports/review';
import type { SkipReason } from '@/src/formats/statements/statement';
import { useFormats } from '@/src/i18n/formats-context';

import type { Preview } from './prepare-preview';

/** Rows that may be real payments, unlike the balances and pending ones that any statement has. */
const UNREAD = new Set<SkipReason>([
	'badDate',
	'farDate',
	'badAmount',
	'tooLarge',
	'noDirection',
	'otherTable',
	'damaged',
]);

type Props = {
	preview: Preview;
	onTick: (rows: ReviewRow[], ticked: boolean) => void;
	onShowSkipped: () => void;
};

/** What a person should know before confirming. */
export function PreviewNotices({ preview, onTick, onShowSkipped }: Props): ReactNode {
	const { t } = useTranslation();
	const { currency, line } = useFormats();
	const { rows, statement, newCategories } = preview;
	if (rows.length === 0) return <Notice tone="danger" text={t('import.preview.nothing')} />;

	const unread = statement.skipped.filter(({ reason }) => UNREAD.has(reason)).length;
	const possible = rows.filter((row) => row.duplicate?.kind === 'possible');
	const allTicked = possible.every((row) => row.ticked);
	const names = line(newCategories.flatMap(({ name }) => name ?? []));
	return (
		<>
			{statement.currency !== undefined && statement.currency !== currency && (
				<Notice
					tone="caution"
					text={t('import.preview.otherCurrency', {
						from: statement.currency,
						to: currency,
					})}
				/>
			)}
			{unread > 0 && (
				<Notice tone="caution" text={t('import.preview.unread', { count: unread })}>
					<Button
						kind="quiet"
						className="-me-3 max-w-full"
						label={t('import.preview.show')}
						onPress={onShowSkipped}
					/>
				</Notice>
			)}
			{possible.length > 0 && (
				<Notice
					icon={Copy}
					text={t('import.preview.possibles', { count: possible.length })}
				>
					<Button
						kind="quiet"
						className="-me-3 max-w-full"
						label={t(allTicked ? 'import.preview.untickAll' : 'import.preview.tickAll')}
						onPress={() => onTick(possible, !allTicked)}
					/>
				</Notice>
			)}
			{rows.every((row) => row.duplicate?.kind === 'imported') && (
				<Notice text={t('import.preview.nothingNew')} />
			)}
			{newCategories.length > 0 && (
				<Notice text={t('import.preview.newCategories', { names })} />
			)}
		</>
	);
}
