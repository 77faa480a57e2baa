import type { ReactNode } from 'react';

import { PickStep } from './pick-step';
import { ProgressStep } from './progress-step';
import { ReviewSteps } from './review-steps';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
	const importer = useImport();
	const { preview, progress, problem, busy } = importer;
	if (preview) return <ReviewSteps preview={preview} importer={importer} />;
	if (progress !== undefined) return <ProgressStep share={progress} onCancel={importer.cancel} />;
	return <PickStep problem={problem} busy={busy} onPick={importer.pick} />;
}
