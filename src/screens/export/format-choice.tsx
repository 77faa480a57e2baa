import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import List from 'lucide-react-native/icons/list';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tick } from '@/src/components/ui/choice';
import { Disc } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';

const FORMATS = [
	['spreadsheet', Sheet, 'income'],
	['csv', List, 'saving'],
	['pdf', FileText, 'brand'],
	['image', Image, 'caution'],
] as const;

export type Format = (typeof FORMATS)[number][0];

type Props = { value: Format; onChange: (format: Format) => void };

export function FormatChoice({ value, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={t('export.format')}>
			{FORMATS.map(([format, glyph, tone]) => (
				<Row
					key={format}
					role="radio"
					aria-checked={format === value}
					title={t(`export.formats.${format}.title`)}
					detail={t(`export.formats.${format}.detail`)}
					leading={<Disc glyph={glyph} tone={tone} size={40} />}
					trailing={<Tick checked={format === value} />}
					onPress={() => onChange(format)}
				/>
			))}
		</View>
	);
}
