import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/src/components/fields/date-field';
import { useChecks } from '@/src/components/fields/use-checks';
import { Button } from '@/src/components/ui/button';
import { RadioChip } from '@/src/components/ui/chip';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import type { DayRange } from '@/src/domain/calendar';
import { hasFlow } from '@/src/domain/charts/months';
import { pagesWithin } from '@/src/domain/charts/spending';
import { allowedEntryDays } from '@/src/domain/entries/actions';
import { exportedEntries, MOST_EXPORTED } from '@/src/formats/exports/export-job';
import { PERIODS, rangeOf, type Period } from '@/src/formats/exports/periods';
import { useNotebook } from '@/src/hooks/use-runtime';
import { rangeName } from '@/src/i18n/chart-words';
import { useFormats } from '@/src/i18n/formats-context';

import { ExportProgress } from './export-progress';
import { FormatChoice, type Format } from './format-choice';
import { useExport } from './use-export';

export function ExportScreen(): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const checks = useChecks();
	const notebook = useNotebook();
	const { progress, failed, start, cancel } = useExport();
	const [format, setFormat] = useState<Format>('spreadsheet');
	const [period, setPeriod] = useState<Period>('thisMonth');
	const [custom, setCustom] = useState<Partial<DayRange>>();

	const { from, to } = custom ?? rangeOf(period, notebook.entries, formats.today);
	const allowed = allowedEntryDays(formats.today);
	const fromError = custom && checks.day(from, allowed);
	const allowedEnds = from && !fromError ? { ...allowed, from } : allowed;
	const toError = custom && checks.day(to, allowedEnds);
	const range = from && to && !fromError && !toError ? { from, to } : undefined;
	const count = range ? exportedEntries(notebook.entries, range).length : 0;
	// Adjustments alone make a file, but no picture.
	const empty =
		range &&
		(format === 'image' ? !pagesWithin(notebook.entries, range).some(hasFlow) : count === 0);
	const most = format === 'image' ? Infinity : MOST_EXPORTED[format];
	const tooMany = count > most;
	const refused = empty || tooMany;
	const busy = progress !== undefined;

	const submit = (): void => {
		if (!range) return;
		if (format === 'image')
			router.navigate({ pathname: '/share', params: { picture: 'summary', ...range } });
		else start(format, { notebook, range, t, formats });
	};
	const chip = (name: Period | 'custom', active: boolean, onPress: () => void): ReactNode => (
		<RadioChip
			key={name}
			active={active}
			label={t(`export.periods.${name}`)}
			onPress={onPress}
		/>
	);

	return (
		<Screen
			header={<BackHeader title={t('export.title')} />}
			footer={
				<>
					{empty && <Notice text={t('export.emptyRange')} />}
					{tooMany && (
						<Notice text={t('export.tooMany', { most: formats.number(most) })} />
					)}
					{failed && !refused && <Notice tone="danger" text={t('export.failed')} />}
					{typeof progress === 'number' && progress > 0 && (
						<ExportProgress share={progress} onCancel={cancel} />
					)}
					<Button
						label={t(
							busy
								? 'export.working'
								: format === 'image'
									? 'export.preview'
									: 'export.title'
						)}
						busy={busy}
						disabled={!range || refused}
						onPress={submit}
					/>
				</>
			}
		>
			<Band title={t('export.format')} />
			<FormatChoice value={format} onChange={setFormat} />
			<Band title={t('export.dates')}>
				{range && (
					<Text variant="caption" tone="soft">
						{t('export.count', { count, number: formats.number(count) })}
					</Text>
				)}
			</Band>
			<View className="gap-4 px-5 pt-4">
				<View
					role="radiogroup"
					aria-label={t('export.dates')}
					className="flex-row flex-wrap gap-2"
				>
					{PERIODS.map((each) =>
						chip(each, !custom && each === period, () => {
							setPeriod(each);
							setCustom(undefined);
						})
					)}
					{chip('custom', custom !== undefined, () => setCustom({ from, to }))}
				</View>
				{custom ? (
					<>
						<DateField
							label={t('export.from')}
							value={from}
							allowed={allowed}
							error={fromError}
							onChange={(day) => setCustom({ from: day, to })}
						/>
						<DateField
							label={t('export.to')}
							value={to}
							allowed={allowedEnds}
							error={toError}
							onChange={(day) => setCustom({ from, to: day })}
						/>
					</>
				) : (
					range && (
						<Text variant="small" tone="soft">
							{rangeName(t, formats, range)}
						</Text>
					)
				)}
			</View>
		</Screen>
	);
}
