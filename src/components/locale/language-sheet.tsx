import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_TAGS, LANGUAGES, type Language } from '@/src/i18n/languages';

import { OptionSheet } from '../ui/option-sheet';
import type { SheetProps } from '../ui/sheet';

const OPTIONS = LANGUAGE_TAGS.map((value) => {
	const { name, englishName } = LANGUAGES[value];
	return {
		value,
		label: name,
		language: value,
		detail: name === englishName ? undefined : englishName,
	};
});

type Props = Pick<SheetProps, 'open' | 'onClose'> & {
	value: Language;
	onChoose: (language: Language) => unknown;
};

export function LanguageSheet(props: Props): ReactNode {
	const { t } = useTranslation();
	return <OptionSheet {...props} title={t('common.language')} options={OPTIONS} searchable />;
}
