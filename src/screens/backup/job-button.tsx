import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress';

import type { BackupJob } from './use-backup-job';

type Props = Pick<BackupJob, 'share'> & { label: string; onPress: () => unknown };

/** A screen's main action, under a bar once its work has taken a moment. */
export function JobButton({ share, ...button }: Props): ReactNode {
	return (
		<>
			{share ? <ProgressBar tone="brand" percent={share * 100} label={button.label} /> : null}
			<Button {...button} busy={share !== undefined} />
		</>
	);
}
