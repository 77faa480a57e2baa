import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Subject } from '@/src/domain/charts/picture-subjects';
import { FormatsContext, useFormats } from '@/src/i18n/formats-context';

import { Picture } from './picture';
import { PICTURE } from './picture-parts';

const mask = (): string => '•••';

type Props = { subject: Subject; masked: boolean; width: number; ref: Ref<View> };

/** The picture, laid out at its full size and shrunk to fit. `ref` is the view that becomes the PNG. */
export function PicturePreview({ subject, masked, width, ref }: Props): ReactNode {
	const { t } = useTranslation();
	const formats = useFormats();
	const scale = width / PICTURE.width;
	return (
		<View
			accessible
			role="img"
			aria-label={t(masked ? 'charts.share.previewHidden' : 'charts.share.previewShown')}
			className="items-center justify-center self-center overflow-hidden rounded-card"
			style={{ width, height: PICTURE.height * scale }}
		>
			<View style={{ transform: [{ scale }] }}>
				<View ref={ref} collapsable={false} className="bg-band" style={PICTURE}>
					{/* Masking the formatter leaves nothing inside a way to write an amount. */}
					<FormatsContext
						value={masked ? { ...formats, money: mask, typedMoney: mask } : formats}
					>
						<Picture subject={subject} masked={masked} />
					</FormatsContext>
				</View>
			</View>
		</View>
	);
}
