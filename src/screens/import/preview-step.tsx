import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySheet } from '@/src/components/categories/category-sheet';
import { Button } from '@/src/components/ui/button';
import { Chip, RadioChip } from '@/src/components/ui/chip';
import { confirm } from '@/src/components/ui/confirm';
import { BackHeader } from '@/src/components/ui/header';
import { ListCell } from '@/src/components/ui/list-cell';
import { Screen } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { inListOrder, isOffered } from '@/src/domain/categories';
import type { Id } from '@/src/domain/ids';
import { changeRows, sameShop, tickedTotals, type ReviewRow } from '@/src/domain/imports/review';
import { typeOf } from '@/src/domain/imports/statement-row';
import type { Question, Skipped } from '@/src/formats/statements/statement';
import { useNewCategory } from '@/src/hooks/use-new-category';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import type { Preview } from './prepare-preview';
import { PreviewNotices } from './preview-notices';
import { PreviewRow, SkippedRow } from './preview-row';
import { PreviewSummary } from './preview-summary';
import { QuestionCard } from './question-card';
import { SharingSwitch } from './sharing-switch';
import type { Importer } from './use-import';

const LISTS = ['all', 'duplicates', 'skipped'] as const;
/** Room above the first row for the chips that name its list, on up to two lines. */
const CHIPS_HEIGHT = 116;

type Props = {
	preview: Preview;
	shared: boolean;
	busy: boolean;
	onShare: (shared: boolean) => void;
	onEdit: Importer['editRows'];
	onAnswer: (question: Question, option: string) => unknown;
	onColumns: () => void;
	onConfirm: () => unknown;
	onBack: () => void;
};

export function PreviewStep({
	preview,
	shared,
	busy,
	onShare,
	onEdit,
	onAnswer,
	onColumns,
	onConfirm,
	onBack,
}: Props): ReactNode {
	const { t } = useTranslation();
	const { number } = useFormats();
	const sheets = useSheets<'category'>();
	const list = useRef<FlashListRef<ReviewRow | Skipped>>(null);
	const [sorting, setSorting] = useState<ReviewRow>();
	const [wanted, setWanted] = useState<(typeof LISTS)[number]>('all');
	const categories = useNotebook((notebook) => notebook.categories).with(preview.newCategories);

	const { rows, statement } = preview;
	const totals = tickedTotals(rows);
	const lists = {
		all: rows,
		duplicates: rows.filter((row) => row.duplicate),
		skipped: statement.skipped,
	};
	const filled = LISTS.filter((name) => lists[name].length > 0);
	const shown = filled.includes(wanted) ? wanted : (filled[0] ?? 'all');

	const tick = (changed: ReviewRow[], ticked: boolean): void =>
		onEdit((all) => changeRows(all, changed, { ticked }));

	function showSkipped(): void {
		setWanted('skipped');
		list.current?.scrollToOffset({
			offset: -CHIPS_HEIGHT,
			skipFirstItemOffset: false,
			animated: false,
		});
	}

	function askCategory(row: ReviewRow): void {
		setSorting(row);
		sheets.show('category');
	}

	async function chooseCategory(categoryId: Id): Promise<void> {
		if (!sorting) return;
		const change = { categoryId, chosen: true } as const;
		onEdit((all) => changeRows(all, [sorting], change));
		const others = sameShop(rows, sorting, categoryId);
		if (others.length === 0) return;
		const agreed = await confirm({
			title: t('import.preview.sameShopTitle', {
				category: categoryName(t, categories.get(categoryId)),
			}),
			message: t('import.preview.sameShop', { count: others.length }),
			action: t('import.preview.changeAll'),
			cancel: t('import.preview.onlyThis'),
		});
		if (agreed) onEdit((all) => changeRows(all, others, change));
	}
	const createCategory = useNewCategory(chooseCategory);

	const top = (
		<View className="gap-3 border-b border-line px-5 pb-3">
			<PreviewSummary fileName={preview.fileName} totals={totals} />
			{statement.questions.map((question) => (
				<QuestionCard
					key={[question.kind, question.word].join()}
					question={question}
					onAnswer={onAnswer}
				/>
			))}
			<PreviewNotices preview={preview} onTick={tick} onShowSkipped={showSkipped} />
			{rows.length > 0 && <SharingSwitch rows={rows} shared={shared} onShare={onShare} />}
			{filled.length > 1 && (
				<View
					role="radiogroup"
					aria-label={t('import.preview.show')}
					className="flex-row flex-wrap gap-2"
				>
					{filled.map((name) => (
						<RadioChip
							key={name}
							active={name === shown}
							label={t(`import.preview.${name}`, {
								number: number(lists[name].length),
							})}
							onPress={() => setWanted(name)}
						/>
					))}
				</View>
			)}
		</View>
	);

	return (
		<Screen
			scroll={false}
			header={
				<BackHeader title={t('import.title')} onBack={onBack}>
					{preview.file.format === 'csv' && (
						<Chip
							icon={Columns3}
							label={t('import.columns.title')}
							className="me-2.5"
							onPress={onColumns}
						/>
					)}
				</BackHeader>
			}
			footer={
				rows.length === 0 ? (
					<Button label={t('import.pick.another')} onPress={onBack} />
				) : (
					<>
						<Text variant="caption" tone="soft" align="center">
							{t('import.preview.ticked', {
								ticked: number(totals.count),
								all: number(rows.length),
							})}
						</Text>
						<Button
							label={t('import.preview.confirm')}
							busy={busy}
							disabled={totals.count === 0}
							onPress={onConfirm}
						/>
					</>
				)
			}
		>
			<FlashList<ReviewRow | Skipped>
				ref={list}
				CellRendererComponent={ListCell}
				data={lists[shown]}
				ListHeaderComponent={top}
				maintainVisibleContentPosition={{ disabled: true }}
				getItemType={(item) => ('reason' in item ? 'skipped' : 'row')}
				renderItem={({ item }) =>
					'reason' in item ? (
						<SkippedRow skipped={item} />
					) : (
						<PreviewRow
							row={item}
							categories={categories}
							onTick={tick}
							onCategory={askCategory}
						/>
					)
				}
			/>
			<CategorySheet
				{...sheets.props('category')}
				categories={inListOrder(categories.all()).filter(
					(category) => sorting && isOffered(category, typeOf(sorting.payment))
				)}
				value={sorting?.categoryId}
				onChoose={chooseCategory}
				onCreate={sorting && (() => createCategory(typeOf(sorting.payment)))}
			>
				<Text tone="soft" numberOfLines={3} className="px-5 pb-2">
					{sorting?.payment.description}
				</Text>
			</CategorySheet>
		</Screen>
	);
}
