import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/button';
import { TextBox } from './text-field';

type Props = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<TextBox
			label={label}
			placeholder={label}
			value={value}
			onChange={onChange}
			icon={Search}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				value !== '' && (
					<IconButton
						label={t('common.clear')}
						icon={X}
						tone="soft"
						onPress={() => onChange('')}
					/>
				)
			}
		/>
	);
}
