import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySheet } from '@/src/components/categories/category-sheet';
import { FreeToSpend } from '@/src/components/keypad/free-to-spend';
import { glyphNamed } from '@/src/components/named-icons';
import { Chip, ChipStrip } from '@/src/components/ui/chip';
import { BackHeader } from '@/src/components/ui/header';
import { Notice } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useSheets } from '@/src/components/ui/use-sheets';
import { presetCategory } from '@/src/domain/categories';
import { categoriesByUse } from '@/src/domain/entries/habits';
import { buyGoal } from '@/src/domain/goals/actions';
import type { Id } from '@/src/domain/ids';
import { LIMITS } from '@/src/domain/limits';
import type { Action } from '@/src/domain/notebook/action';
import { imagine } from '@/src/domain/notebook/settle';
import { freeToSpend } from '@/src/domain/overview';
import type { Goal } from '@/src/domain/records';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useKeypad } from '@/src/hooks/use-keypad';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { categoryName } from '@/src/i18n/names';

import { KeypadScreen } from '../keypad/keypad-screen';
import { PrivacyChip, PrivacyHint } from '../sharing/entry-privacy';
import { NotFoundScreen } from '../shell/lost-screens';
import { KeypadRing } from './keypad-ring';

/** "I bought it", for `?goal=`. */
export function PurchaseScreen(): ReactNode {
	const params = useLocalSearchParams<{ goal?: string }>();
	// As it was on opening, since buying archives it.
	const [goal] = useState(useNotebook(({ goals }) => goals.get(params.goal ?? '')));
	return goal && !goal.archived ? <PurchaseForm goal={goal} /> : <NotFoundScreen />;
}

function PurchaseForm({ goal }: { goal: Goal }): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const notebook = useNotebook();
	const today = useToday();
	const sheets = useSheets<'category'>();
	const id = useDraftId();
	const amount = useKeypad(goal.targetMinor, { maxMinor: LIMITS.amountMinor });
	const [categoryId, setCategoryId] = useState<Id>('');
	const category = notebook.categories.get(categoryId) ?? presetCategory(notebook, 'other');
	const [shared, setShared] = useState(true);
	const draft = { date: today, goalId: goal.id, shared };
	const leave = useLeaveGuard(false);

	const buy = (amountMinor: number): Action =>
		buyGoal(goal.id, { id, amountMinor, categoryId: category.id, shared });
	const after =
		amount.minor === undefined ? notebook : imagine(notebook, buy(amount.minor), today);

	return (
		<KeypadScreen
			header={<BackHeader title={goal.name} titleLines={1} />}
			amount={amount}
			hint={
				<>
					<Text variant="caption" weight="medium" align="center">
						{t('goals.buy.question')}
					</Text>
					<FreeToSpend
						minor={freeToSpend(after)}
						afterThis={amount.minor !== undefined}
					/>
				</>
			}
			action={t('goals.buy.title')}
			onSubmit={async (minor) =>
				(await save(buy(minor), { done: t('goals.buy.done') })) && leave()
			}
		>
			<KeypadRing goal={goal} savedMinor={goal.targetMinor} />
			<View className="gap-2.5 pt-2">
				<ChipStrip>
					<Chip
						dropdown
						aria-label={`${t('common.category')}: ${categoryName(t, category)}`}
						icon={glyphNamed(category.icon)}
						label={categoryName(t, category)}
						onPress={() => sheets.show('category')}
					/>
					<PrivacyChip draft={draft} onChange={setShared} />
				</ChipStrip>
				<PrivacyHint draft={draft} />
				<Notice text={t('goals.buy.explanation')} className="mx-5" />
			</View>
			<CategorySheet
				{...sheets.props('category')}
				categories={categoriesByUse(notebook, 'spend')}
				value={category.id}
				onChoose={setCategoryId}
			/>
		</KeypadScreen>
	);
}
