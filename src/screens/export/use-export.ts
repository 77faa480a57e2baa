import { useEffect, useRef, useState } from 'react';

import type { ExportJob } from '@/src/formats/exports/export-job';
import { useServices } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';

import { shareExport, type FileFormat, type Progress } from './share-export';

type Exporter = {
	/** Undefined while nothing runs. */
	progress: Progress | undefined;
	failed: boolean;
	start: (format: FileFormat, job: ExportJob) => void;
	cancel: () => void;
};

/** One export at a time. Leaving the screen cancels it. */
export function useExport(): Exporter {
	const services = useServices();
	const running = useRef<AbortController>(undefined);
	const [progress, setProgress] = useState<Progress>();
	const [failed, setFailed] = useState(false);
	useEffect(() => () => running.current?.abort(), []);

	const start = useSingleFlight(async (format: FileFormat, job: ExportJob) => {
		running.current = new AbortController();
		const { signal } = running.current;
		setFailed(false);
		setProgress(0);
		await shareExport(services, format, job, signal, setProgress).catch(() =>
			setFailed(!signal.aborted)
		);
		setProgress(undefined);
	});
	return { progress, failed, start, cancel: () => running.current?.abort() };
}
