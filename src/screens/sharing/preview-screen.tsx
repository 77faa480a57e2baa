import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildView } from '@/src/components/child-view/child-view';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { Notice } from '@/src/components/ui/states';
import { whatParentsSee } from '@/src/domain/family/shared-notebook';
import { usePhotoUris } from '@/src/hooks/use-photo-uri';
import { useNotebook, useToday } from '@/src/hooks/use-runtime';

import { OfflineStatus, ReviewPrompt } from '../family-notices/sharing-status';

/** The parent's own Child View, on the copies that this phone would send. */
export function PreviewScreen(): ReactNode {
	const { t } = useTranslation();
	const notebook = useNotebook();
	const shared = whatParentsSee(notebook, useToday());
	const pictures = usePhotoUris(shared.goals.all().flatMap(({ photoId }) => photoId ?? []));
	return (
		<Screen scroll={false} header={<BackHeader title={t('teen.preview.title')} />}>
			<ChildView
				shared={shared}
				from={notebook.sharing?.scope.from}
				pictures={pictures}
				inOverview={
					<View className="gap-3 pb-4">
						<Notice icon={Eye} text={t('teen.preview.intro')} className="mx-5" />
						<ReviewPrompt />
						<OfflineStatus />
					</View>
				}
			/>
		</Screen>
	);
}
