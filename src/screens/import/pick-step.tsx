import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { BackHeader } from '@/src/components/ui/header';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, Notice } from '@/src/components/ui/states';
import { useAnnouncement } from '@/src/components/ui/use-announcement';
import { STATEMENT_LIMITS } from '@/src/formats/statements/limits';
import { useFormats } from '@/src/i18n/formats-context';

import { PastImports } from './past-imports';
import type { Problem } from './use-import';

type Props = { problem: Problem | undefined; busy: boolean | undefined; onPick: () => unknown };

export function PickStep({ problem, busy, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const { number } = useFormats();
	const limits = {
		size: number(STATEMENT_LIMITS.megabytes),
		rows: number(STATEMENT_LIMITS.rows),
	};
	useAnnouncement(problem && t(`import.refused.${problem}.title`));
	return (
		<Screen
			header={<BackHeader title={t('import.title')} />}
			footer={
				<Button
					label={t(problem ? 'import.pick.another' : 'import.pick.choose')}
					busy={busy}
					onPress={onPick}
				/>
			}
		>
			{problem ? (
				<View role="alert" className="grow">
					<EmptyState
						icon={FileX}
						tone="danger"
						title={t(`import.refused.${problem}.title`)}
						message={t(`import.refused.${problem}.message`, limits)}
					/>
				</View>
			) : (
				<>
					<EmptyState
						icon={FileDown}
						title={t('import.pick.title')}
						message={t('import.pick.message')}
					/>
					<Notice
						icon={ShieldCheck}
						text={t('import.pick.private', limits)}
						className="mx-5"
					/>
				</>
			)}
			<PastImports />
		</Screen>
	);
}
