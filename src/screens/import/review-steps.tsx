import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/src/components/ui/go-back';
import { confirmImport } from '@/src/domain/imports/actions';
import { tickedTotals } from '@/src/domain/imports/review';
import { answered } from '@/src/formats/statements/statement';
import { useDraftId } from '@/src/hooks/use-draft-id';
import { useLeaveGuard } from '@/src/hooks/use-leave-guard';
import { useSave } from '@/src/hooks/use-save';

import { ColumnsStep } from './columns-step';
import { planOf, type Preview } from './prepare-preview';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import type { Importer } from './use-import';

type Props = { preview: Preview; importer: Importer };

/** All that follows once a file has been read. */
export function ReviewSteps({ preview, importer }: Props): ReactNode {
	const { t } = useTranslation();
	const save = useSave();
	const id = useDraftId();
	const leave = useLeaveGuard(importer.edited ?? false);
	const { file, reading } = preview;
	const doubted = file.format === 'csv' && !file.sure && !reading.columns;
	const [mapping, setMapping] = useState(doubted);
	const [shared, setShared] = useState(true);
	const [saving, setSaving] = useState(false);

	async function confirm(): Promise<void> {
		setSaving(true);
		const done = t('import.preview.done', { count: tickedTotals(preview.rows).count });
		if (await save(confirmImport(planOf(preview, id, shared)), { done })) leave();
		else setSaving(false);
	}

	if (importer.progress !== undefined) {
		return <ProgressStep share={importer.progress} onCancel={importer.cancel} />;
	}
	if (mapping && file.format === 'csv') {
		return (
			<ColumnsStep
				file={file}
				columns={reading.columns ?? file.columns}
				rows={preview.statement.rows}
				doubted={doubted}
				onChange={(columns) => importer.reread({ columns })}
				onDone={() => setMapping(false)}
				onBack={doubted ? importer.close : () => setMapping(false)}
			/>
		);
	}
	return (
		<PreviewStep
			preview={preview}
			shared={shared}
			busy={saving || (importer.busy ?? false)}
			onShare={setShared}
			onEdit={importer.editRows}
			onAnswer={(question, option) =>
				importer.reread({ answers: answered(reading.answers, question, option) })
			}
			onColumns={() => setMapping(true)}
			onConfirm={confirm}
			onBack={importer.edited ? goBack : importer.close}
		/>
	);
}
