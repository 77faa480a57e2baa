import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { keepChoices, type ReviewRow } from '@/src/domain/imports/review';
import { latinDigits } from '@/src/domain/text';
import type { DateOrder, Refusal } from '@/src/formats/statements/statement';
import { useNotebook, useServices } from '@/src/hooks/use-runtime';
import type { Formats } from '@/src/i18n/formats';
import { useFormats } from '@/src/i18n/formats-context';
import { categoryName } from '@/src/i18n/names';
import { pacer } from '@/src/work/pace';

import {
	previewDocument,
	previewOf,
	type Preview,
	type Reading,
	type Surroundings,
} from './prepare-preview';

export type Problem = Refusal | 'unreadable';

type State = {
	preview?: Preview;
	problem?: Problem;
	/** Whether ticks or categories have been changed. */
	edited?: boolean;
	busy?: boolean;
	/** From 0 to 1, once the work has gone on long enough to show it. */
	progress?: number;
};

export type Importer = State & {
	pick: () => Promise<void>;
	reread: (change: Partial<Reading>) => Promise<void>;
	editRows: (edit: (rows: ReviewRow[]) => ReviewRow[]) => void;
	/** Stops the work, and leaves things as they were before it. */
	cancel: () => void;
	close: () => void;
};

function dateOrderOf(formats: Formats): DateOrder {
	const written = latinDigits(formats.day('2000-11-22', 'numeric'));
	return /^\D*22/.test(written) ? 'dmy' : /^\D*11/.test(written) ? 'mdy' : 'ymd';
}

/** One file's way from the picker to the preview. */
export function useImport(): Importer {
	const { t } = useTranslation();
	const { documents, device } = useServices();
	const formats = useFormats();
	const notebook = useNotebook();
	const [state, setState] = useState<State>({});
	const job = useRef<AbortController>(undefined);
	useEffect(() => () => job.current?.abort(), []);

	async function run(work: (around: Surroundings) => Promise<Preview | Problem>): Promise<void> {
		job.current?.abort();
		job.current = new AbortController();
		const { signal } = job.current;
		setState((current) => ({ ...current, busy: true }));
		const result = await work({
			notebook,
			today: formats.today,
			dateOrder: dateOrderOf(formats),
			categoryName: (category) => categoryName(t, category),
			digest: device.sha256,
			pause: pacer(signal, (progress) => setState((current) => ({ ...current, progress }))),
		}).catch((): Problem => 'unreadable');
		if (signal.aborted) return;
		setState(({ preview, edited }) =>
			typeof result === 'string'
				? { problem: result }
				: {
						preview: { ...result, rows: keepChoices(preview?.rows ?? [], result.rows) },
						edited,
					}
		);
	}

	return {
		...state,
		pick: () =>
			documents.pick().then(
				(document) => document && run((around) => previewDocument(document, around)),
				() => setState({ problem: 'unreadable' })
			),
		async reread(change) {
			const { preview } = state;
			if (!preview) return;
			const reading = { ...preview.reading, ...change };
			await run((around) => previewOf({ ...preview, reading }, around));
		},
		editRows: (edit) =>
			setState(({ preview, ...rest }) => ({
				...rest,
				edited: true,
				preview: preview && { ...preview, rows: edit(preview.rows) },
			})),
		cancel() {
			job.current?.abort();
			setState(({ preview, edited }) => ({ preview, edited }));
		},
		close() {
			job.current?.abort();
			setState({});
		},
	};
}
