import type { ReactNode } from 'react';

import { Text } from '@/src/components/ui/text';
import { useFormats } from '@/src/i18n/formats-context';
import type { TextVariant } from '@/src/theme/type-scale';

export function PaymentAmount({
	minor,
	variant,
}: {
	minor: number;
	variant?: TextVariant;
}): ReactNode {
	const { money } = useFormats();
	return (
		<Text variant={variant} weight="semibold" tone={minor > 0 ? 'income' : 'ink'}>
			{money(minor, { signed: true })}
		</Text>
	);
}
