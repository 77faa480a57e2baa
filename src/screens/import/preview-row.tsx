import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { Tick } from '@/src/components/ui/choice';
import { Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Text } from '@/src/components/ui/text';
import { Touchable } from '@/src/components/ui/touchable';
import type { Duplicate } from '@/src/domain/imports/duplicates';
import type { ReviewRow } from '@/src/domain/imports/review';
import type { Table } from '@/src/domain/notebook/table';
import type { Category } from '@/src/domain/records';
import type { Skipped } from '@/src/formats/statements/statement';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { PaymentAmount } from './payment-amount';

type Props = {
	row: ReviewRow;
	categories: Table<Category>;
	onTick: (rows: ReviewRow[], ticked: boolean) => void;
	onCategory: (row: ReviewRow) => void;
};

export function PreviewRow({ row, categories, onTick, onCategory }: Props): ReactNode {
	const { t } = useTranslation();
	const { day, line } = useFormats();
	const { payment, ticked, duplicate } = row;
	const category = categories.get(row.categoryId);
	const name =
		payment.description ||
		t(payment.isAdjustment ? 'export.adjustment' : 'import.preview.noDescription');
	return (
		<View className="min-h-16 flex-row items-center gap-3 border-b border-line px-5 py-2">
			<Touchable
				aria-label={t('import.preview.category', {
					name,
					category: categoryName(t, category),
				})}
				onPress={() => onCategory(row)}
			>
				<CategoryDisc category={category} />
				<View className="absolute -bottom-0.5 -end-0.5 rounded-full border border-line bg-canvas p-0.5">
					<Icon glyph={ChevronDown} size={12} />
				</View>
			</Touchable>
			<View className="flex-1">
				<Row
					plain
					role="checkbox"
					aria-checked={ticked}
					title={name}
					titleLines={2}
					titleTone={ticked ? 'ink' : 'soft'}
					detail={
						<>
							<Text variant="caption" tone="soft">
								{line([day(payment.date, 'short'), categoryName(t, category)])}
							</Text>
							{duplicate && (
								<DuplicateFlag duplicate={duplicate} categories={categories} />
							)}
						</>
					}
					value={<PaymentAmount minor={payment.amountMinor} />}
					trailing={<Tick square checked={ticked} />}
					onPress={() => onTick([row], !ticked)}
				/>
			</View>
		</View>
	);
}

function DuplicateFlag({
	duplicate,
	categories,
}: { duplicate: Duplicate } & Pick<Props, 'categories'>): ReactNode {
	const { t } = useTranslation();
	const { day } = useFormats();
	const entry = duplicate.kind === 'possible' ? duplicate.entry : undefined;
	return (
		<>
			<Text variant="caption" weight="medium" tone="caution">
				{t(`import.preview.${duplicate.kind}`)}
			</Text>
			{entry && (
				<Text variant="caption" tone="soft" numberOfLines={3}>
					{t('import.preview.resembles', {
						name: entry.note ?? categoryName(t, categories.get(entry.categoryId)),
						date: day(entry.date, 'short'),
					})}
				</Text>
			)}
		</>
	);
}

export function SkippedRow({ skipped: { line, reason, text } }: { skipped: Skipped }): ReactNode {
	const { t } = useTranslation();
	const { number } = useFormats();
	return (
		<Row
			accessible
			title={t(`import.reasons.${reason}`)}
			detail={
				<Text variant="caption" tone="soft" numberOfLines={2}>
					{text}
				</Text>
			}
			value={t('import.line', { number: number(line) })}
		/>
	);
}
