import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/src/components/fields/field';
import { GoalPicture } from '@/src/components/goals/goal-picture';
import { IconPicker } from '@/src/components/icon-picker';
import { Chip } from '@/src/components/ui/chip';
import { useSheets } from '@/src/components/ui/use-sheets';
import { usePhotoUri } from '@/src/hooks/use-photo-uri';
import { useServices } from '@/src/hooks/use-runtime';
import { useLook } from '@/src/theme/look';

import type { GoalFieldsProps } from './use-goal-fields';

/** The goal's picture: an icon, or a photo from the device. */
export function PictureField({ fields, onChange }: GoalFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { photos, device } = useServices();
	const { colours } = useLook();
	const sheets = useSheets<'icon'>();
	const [failed, setFailed] = useState(false);
	const { icon, photoId, newPhoto } = fields;
	const storedUri = usePhotoUri(newPhoto ? undefined : photoId);

	const pickPhoto = (): void => {
		setFailed(false);
		photos.pick().then(
			(picked) => picked && onChange({ photoId: device.newId(), newPhoto: picked }),
			() => setFailed(true)
		);
	};

	return (
		<View className="items-center gap-3 pt-1">
			<GoalPicture icon={icon} photoUri={newPhoto?.uri ?? storedUri} size={104} />
			<View className="flex-row flex-wrap justify-center gap-2 self-stretch">
				{photoId ? (
					<Chip
						icon={ImageOff}
						label={t('goals.form.removePhoto')}
						onPress={() => onChange({ photoId: undefined, newPhoto: undefined })}
					/>
				) : (
					<Chip
						icon={Shapes}
						label={t('categories.icon')}
						onPress={() => sheets.show('icon')}
					/>
				)}
				<Chip icon={ImageIcon} label={t('goals.form.photo')} onPress={pickPhoto} />
			</View>
			{failed && <FieldError text={t('goals.form.photoFailed')} />}
			<IconPicker
				{...sheets.props('icon')}
				value={icon}
				colour={colours.saving}
				onChoose={(chosen) => onChange({ icon: chosen })}
			/>
		</View>
	);
}
