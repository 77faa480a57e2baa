import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Month } from '@/src/domain/calendar';
import type { Books } from '@/src/domain/charts/books';
import { spendingChange } from '@/src/domain/charts/spending';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';

import { Notice } from '../ui/states';

const ICONS = { more: TrendingUp, less: TrendingDown, same: Equal };

export function ChangeSentence({ books, month }: { books: Books; month: Month }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const change = spendingChange(books.entries, month, formats.today);
	if (!change) return null;

	const { span, differenceMinor, categoryId = '' } = change;
	const way = differenceMinor === 0 ? 'same' : differenceMinor > 0 ? 'more' : 'less';
	const text = t(`charts.change.${span}.${way}`, {
		amount: formats.money(Math.abs(differenceMinor), { short: true }),
		category: categoryName(t, books.categories.get(categoryId)),
	});
	return <Notice icon={ICONS[way]} text={text} className="mx-5 mb-4" />;
}
