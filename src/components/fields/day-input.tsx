import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { localDay, localTime, type Day, type DayRange } from '@/src/domain/calendar';
import { useFormats } from '@/src/i18n/formats-context';
import { useLook } from '@/src/theme/look';

import { Icon } from '../ui/icon';
import { PickerBox } from './picker-field';

export type DayInputProps = {
	label: string;
	/** Undefined while a browser's field is empty or half typed. */
	value: Day | undefined;
	onChange: (day: Day | undefined) => void;
	allowed: DayRange;
};

/** The system's calendar: a dialog on Android, and unfolded in place on iOS. */
export function DayInput({ label, value, onChange, allowed }: DayInputProps): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const { scheme, colours } = useLook();
	const [unfolded, setUnfolded] = useState(false);
	const shown = value ?? (formats.today < allowed.from ? allowed.from : formats.today);
	const picker = {
		mode: 'date',
		value: localTime(shown),
		minimumDate: localTime(allowed.from, 0),
		maximumDate: localTime(allowed.to, 23),
		onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
	} as const;

	const open = (): void => {
		Keyboard.dismiss();
		if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
		// iOS reports no tap on the day that is already highlighted, so unfolding chooses it.
		if (!unfolded) onChange(shown);
		setUnfolded(!unfolded);
	};

	return (
		<>
			<PickerBox
				label={label}
				value={
					value
						? formats.day(value, 'long', { year: 'always' })
						: t('common.dateProblem.missing')
				}
				leading={<Icon glyph={Calendar} tone="soft" size={18} />}
				onPress={open}
			/>
			{unfolded && (
				<DateTimePicker
					{...picker}
					display="inline"
					locale={formats.locale}
					themeVariant={scheme}
					accentColor={colours.brand}
				/>
			)}
		</>
	);
}
