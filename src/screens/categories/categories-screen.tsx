import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryDisc } from '@/src/components/categories/category-disc';
import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Row } from '@/src/components/ui/row';
import { Screen } from '@/src/components/ui/screen';
import { Band } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { monthOf } from '@/src/domain/calendar';
import { inListOrder } from '@/src/domain/categories';
import { CATEGORY_KINDS } from '@/src/domain/category-edits';
import type { Id } from '@/src/domain/ids';
import { spendingByCategory } from '@/src/domain/overview';
import type { Category } from '@/src/domain/records';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

export function CategoriesScreen(): ReactNode {
	const { t } = useTranslation();
	const all = inListOrder(useNotebook(({ categories }) => categories.all()));
	return (
		<Screen
			header={<BackHeader title={t('categories.title')} />}
			footer={
				<Button
					icon={Plus}
					label={t('common.newCategory')}
					onPress={() => router.navigate('/categories/edit')}
				/>
			}
		>
			{CATEGORY_KINDS.map((kind) => (
				<Group
					key={kind}
					title={t(
						kind === 'both' ? 'transactions.allTypes' : `categories.kinds.${kind}`
					)}
					categories={all.filter(
						(category) => category.kind === kind && !category.archived
					)}
				/>
			))}
			<Group
				title={t('categories.archived')}
				categories={all.filter(({ archived }) => archived)}
			/>
		</Screen>
	);
}

function Group({ title, categories }: { title: string; categories: Category[] }): ReactNode {
	const { t } = useTranslation();
	if (categories.length === 0) return null;
	return (
		<>
			<Band title={title} />
			{categories.map(({ id, limitMinor, ...category }) => (
				<Row
					key={id}
					chevron
					title={categoryName(t, category)}
					detail={
						limitMinor !== undefined && <LimitUsed id={id} limitMinor={limitMinor} />
					}
					leading={<CategoryDisc category={category} size={40} />}
					onPress={() =>
						router.navigate({ pathname: '/categories/edit', params: { id } })
					}
				/>
			))}
		</>
	);
}

function LimitUsed({ id, limitMinor }: { id: Id; limitMinor: number }): ReactNode {
	const { t } = useTranslation();
	const { money } = useFormats();
	const month = monthOf(useToday());
	const spentMinor = useNotebook(
		({ entries }) => spendingByCategory(entries.page(month)).get(id) ?? 0
	);
	return (
		<Text variant="caption" tone={spentMinor > limitMinor ? 'danger' : 'soft'}>
			{t('categories.limitUsed', {
				spent: money(spentMinor, { short: true }),
				limit: money(limitMinor, { short: true }),
			})}
		</Text>
	);
}
