import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Band, Card, SectionLabel } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import type { Columns } from '@/src/domain/imports/records';
import type { StatementRow } from '@/src/domain/imports/statement-row';
import { assignColumn } from '@/src/formats/statements/csv/assign-column';
import type { CsvFile } from '@/src/formats/statements/csv/scan-csv';
import { useFormats } from '@/src/i18n/formats-context';

import { PaymentAmount } from './payment-amount';

type Role = keyof Columns;

const GROUPS = [
	['main', ['date', 'amount', 'description']],
	['split', ['debit', 'credit', 'direction']],
	['extra', ['details', 'category', 'currency', 'fee', 'balance', 'status']],
] as const;
const SAMPLE_ROWS = 3;

type Props = {
	file: CsvFile;
	columns: Columns;
	/** The file as these columns read it. */
	rows: readonly StatementRow[];
	doubted: boolean;
	onChange: (columns: Columns) => unknown;
	onDone: () => void;
	onBack: () => void;
};

export function ColumnsStep({
	file,
	columns,
	rows,
	doubted,
	onChange,
	onDone,
	onBack,
}: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const sheets = useSheets<'column'>();
	const [role, setRole] = useState<Role>('date');

	const roleName = (each: Role): string =>
		each === 'date' || each === 'amount' || each === 'category' || each === 'currency'
			? t(`common.${each}`)
			: t(`import.columns.${each}`);
	const options = file.examples.map((example, index) => ({
		value: String(index),
		label:
			file.header[index] ||
			t('import.columns.numbered', { number: formats.number(index + 1) }),
		detail: example || undefined,
	}));
	const none = { value: undefined, label: t('import.columns.none') };

	return (
		<Screen
			header={<BackHeader title={t('import.columns.title')} onBack={onBack} />}
			footer={<Button label={t('common.continue')} onPress={onDone} />}
		>
			{doubted && (
				<Notice tone="caution" text={t('import.columns.check')} className="mx-5 mb-3" />
			)}
			<Card className="mx-5 mb-4 gap-2">
				<SectionLabel>{t('import.columns.sample')}</SectionLabel>
				{rows.slice(0, SAMPLE_ROWS).map(({ line, date, description, amountMinor }) => (
					<Row
						key={line}
						plain
						title={description || t('import.preview.noDescription')}
						titleLines={1}
						detail={formats.day(date, 'long', { year: 'always' })}
						value={<PaymentAmount minor={amountMinor} />}
					/>
				))}
				{rows.length === 0 && <Text tone="soft">{t('import.columns.nothing')}</Text>}
			</Card>
			{GROUPS.map(([group, roles]) => (
				<Fragment key={group}>
					<Band title={t(`import.columns.${group}`)} />
					{roles.map((each) => (
						<Row
							key={each}
							title={roleName(each)}
							value={(options[columns[each] ?? -1] ?? none).label}
							chevron
							onPress={() => {
								setRole(each);
								sheets.show('column');
							}}
						/>
					))}
				</Fragment>
			))}
			<OptionSheet
				{...sheets.props('column')}
				title={roleName(role)}
				options={[...options, none]}
				value={columns[role]?.toString()}
				onChoose={(index) =>
					onChange(
						assignColumn(columns, role, index === undefined ? index : Number(index))
					)
				}
			/>
		</Screen>
	);
}
