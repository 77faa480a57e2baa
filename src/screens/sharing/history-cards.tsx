import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/choice';
import { confirm } from '@/src/components/ui/confirm';
import {
	chooseHistory,
	effectOfChoosing,
	type HistoryEffect,
} from '@/src/domain/family/membership';
import type { History, Scope } from '@/src/domain/family/records';
import { HISTORIES } from '@/src/domain/family/scope';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';
import { useSave } from '@/src/hooks/use-save';
import { useFormats } from '@/src/i18n/formats-context';

import { scopeName } from './scope-name';

type Option = HistoryEffect & { history: History };
type CountKey = 'current' | 'adds' | 'deletes' | 'widening' | 'narrowing';

/** A choice counts from when it is made, so one made on an earlier day gets a card of its own. */
export function HistoryCards({ scope }: { scope: Scope }): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const save = useSave();
	const notebook = useNotebook();
	const today = useToday();
	const everything = effectOfChoosing(notebook, 'all', today);
	const options = HISTORIES.map((history) => ({
		history,
		...(history === 'all' ? everything : effectOfChoosing(notebook, history, today)),
	}));
	const dated = (scope.from ?? today) !== today;

	const counted = (key: CountKey, count: number): string =>
		t(`teen.history.${key}`, { count, number: formats.number(count) });
	const seenNow = counted('current', everything.shared - everything.added);
	const describe = ({ history, added, deleted }: Option): string => {
		if (deleted > 0) return counted('deletes', deleted);
		return added > 0 ? counted('adds', added) : t(`teen.history.about.${history}`);
	};

	const choose = async ({ history, added, deleted }: Option): Promise<void> => {
		const question = {
			title: t('teen.history.question', { choice: t(`teen.history.${history}`) }),
			message: deleted > 0 ? counted('narrowing', deleted) : counted('widening', added),
			action: t(deleted > 0 ? 'teen.history.narrow' : 'teen.history.widen'),
		};
		if (added + deleted > 0 && !(await confirm(question))) return;
		await save(chooseHistory(history), { done: t('common.saved'), undoable: false });
	};

	return (
		<View role="radiogroup" aria-label={t('teen.history.title')} className="gap-3 px-5">
			{dated && (
				<ChoiceCard
					checked
					title={scopeName(t, formats, scope)}
					detail={seenNow}
					onPress={() => undefined}
				/>
			)}
			{options.map((option) => {
				const checked = !dated && option.history === scope.history;
				return (
					<ChoiceCard
						key={option.history}
						title={t(`teen.history.${option.history}`)}
						detail={checked ? seenNow : describe(option)}
						checked={checked}
						onPress={() => {
							if (!checked || option.deleted > 0) void choose(option);
						}}
					/>
				);
			})}
		</View>
	);
}
