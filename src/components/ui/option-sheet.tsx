import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fold } from '@/src/domain/text';

import { SearchField } from '../fields/search-field';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

export type Option<Value> = {
	value: Value;
	label: string;
	language?: string;
	detail?: string;
	leading?: ReactNode;
};

type ListProps<Value> = {
	title: string;
	options: readonly Option<Value>[];
	value?: Value;
	onChoose: (value: Value) => unknown;
	searchable?: boolean;
};

const FIRST_SCREENFUL = 12;

export function OptionList<Value extends string | undefined>({
	title,
	options,
	value,
	onChoose,
	searchable,
}: ListProps<Value>): ReactNode {
	const { t } = useTranslation();
	const [query, setQuery] = useState('');
	const wanted = fold(query.trim());
	const matches = options.filter(({ label, detail = '' }) =>
		fold(`${label} ${detail}`).includes(wanted)
	);
	// The sheet slides in with its first rows, and the rest follow without holding it up.
	const shown = useDeferredValue(Infinity, FIRST_SCREENFUL);
	return (
		<>
			{searchable && (
				<View className="px-5 pb-2">
					<SearchField label={t('common.search')} value={query} onChange={setQuery} />
				</View>
			)}
			<View role="radiogroup" aria-label={title}>
				{matches.slice(0, shown).map((option) => (
					<Row
						key={option.value ?? ''}
						role="radio"
						aria-checked={option.value === value}
						title={option.label}
						titleLanguage={option.language}
						detail={option.detail}
						leading={option.leading}
						trailing={option.value === value && <Icon glyph={Check} tone="brand" />}
						onPress={() => onChoose(option.value)}
					/>
				))}
			</View>
			{matches.length === 0 && (
				<Text tone="soft" align="center" className="p-8">
					{t('common.nothingFound')}
				</Text>
			)}
		</>
	);
}

type Props<Value> = ListProps<Value> &
	Pick<SheetProps, 'open' | 'onClose'> & { /** Goes under the options. */ children?: ReactNode };

/** Picks one value and closes. */
export function OptionSheet<Value extends string | undefined>({
	open,
	onClose,
	onChoose,
	children,
	...list
}: Props<Value>): ReactNode {
	const choose = (value: Value): void => {
		onClose();
		onChoose(value);
	};
	return (
		<Sheet open={open} onClose={onClose} title={list.title} tall={list.searchable}>
			<OptionList {...list} onChoose={choose} />
			{children}
		</Sheet>
	);
}
