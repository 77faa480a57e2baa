import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/src/i18n/formats-context';

import { Text } from '../ui/text';

/** The line under an amount: what is free to spend now, or would be once the amount is saved. */
export function FreeToSpend({
	minor,
	afterThis,
}: {
	minor: number;
	afterThis: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	return (
		<Text variant="caption" tone={minor < 0 ? 'caution' : 'soft'} align="center">
			{t(afterThis ? 'entry.freeAfter' : 'entry.free', { amount: formats.money(minor) })}
		</Text>
	);
}
