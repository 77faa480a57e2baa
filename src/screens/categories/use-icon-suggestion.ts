import { useTranslation } from 'react-i18next';

import { ICON_NAMES } from '@/src/components/named-icons';
import { fold } from '@/src/domain/text';

/** "New bike" gets the bike. */
export function useIconSuggestion(): (name?: string) => string | undefined {
	const { t } = useTranslation();
	const labels = ICON_NAMES.map((icon) => ` ${fold(t(`common.icons.${icon}`))} `);
	return (name = '') => {
		const words = ` ${fold(name)} `;
		return ICON_NAMES[labels.findIndex((label) => words.includes(label))];
	};
}
