import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, type Day, type DayRange } from '@/src/domain/calendar';
import { useFormats } from '@/src/i18n/formats-context';
import { dayName } from '@/src/i18n/names';

import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Sheet, type SheetProps } from '../ui/sheet';
import { DateField } from './date-field';
import { useChecks } from './use-checks';

type Props = { value: Day; allowed: DayRange; onChoose: (day: Day) => void };

/** Picks a day and closes. The last three are one tap away. */
export function DaySheet({
	open,
	onClose,
	onChoose,
	...choice
}: Props & Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
	const { t } = useTranslation();
	const choose = (day: Day): void => {
		onClose();
		onChoose(day);
	};
	return (
		<Sheet open={open} onClose={onClose} title={t('common.date')}>
			<DayChoice {...choice} onChoose={choose} />
		</Sheet>
	);
}

function DayChoice({ value, allowed, onChoose }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const [typed, setTyped] = useState<Day | undefined>(value);
	const error = useChecks().day(typed, allowed);
	const shortcuts = [0, -1, -2].map((offset) => addDays(formats.today, offset));
	return (
		<View className="gap-4 px-5 pt-1">
			<View className="flex-row flex-wrap gap-2">
				{shortcuts.map((day) => (
					<Chip
						key={day}
						label={dayName(t, formats, day, 'weekdayShort')}
						active={day === typed}
						onPress={() => onChoose(day)}
					/>
				))}
			</View>
			<DateField
				label={t('entry.anotherDay')}
				value={typed}
				onChange={setTyped}
				allowed={allowed}
				error={error}
			/>
			<Button label={t('common.done')} onPress={() => typed && !error && onChoose(typed)} />
		</View>
	);
}
