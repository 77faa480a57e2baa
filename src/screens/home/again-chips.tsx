import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { glyphNamed } from '@/src/components/named-icons';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { SectionLabel } from '@/src/components/ui/section';
import { addAgain, favouriteKey, favourites, type Favourite } from '@/src/domain/entries/habits';
import { useNotebook } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';
import { categoryColour } from '@/src/theme/colours';
import { useLook } from '@/src/theme/look';

/** One tap logs something that the teen logs often. */
export function AgainChips(): ReactNode {
	const { t } = useTranslation();
	const notebook = useNotebook();
	const often = favourites(notebook);
	if (often.length === 0) return null;
	return (
		<View className="gap-2">
			<SectionLabel className="px-5">{t('home.again')}</SectionLabel>
			<ChipStrip>
				{often.map((favourite) => (
					<AgainChip key={favouriteKey(favourite)} {...favourite} />
				))}
			</ChipStrip>
		</View>
	);
}

const AgainChip = memo(function AgainChip({
	type,
	amountMinor,
	categoryId,
	note,
	shared,
}: Favourite): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme } = useLook();
	const save = useSave();
	const category = useNotebook(({ categories }) => categories.get(categoryId));
	const amount = formats.money(amountMinor, { signed: type === 'income' });
	const label = formats.line([note ?? categoryName(t, category), amount], ' ');
	return (
		<Chip
			label={label}
			icon={glyphNamed(category?.icon ?? '')}
			iconColour={categoryColour(category?.colour ?? '', scheme)}
			onPress={() =>
				save(addAgain({ type, amountMinor, categoryId, note, shared }), {
					done: t('home.added', { entry: label }),
				})
			}
		/>
	);
});
