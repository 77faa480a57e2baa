import { useState } from 'react';

import type { ExportJob } from '@/src/formats/exports/export-job';
import { useLongJob, type LongJob } from '@/src/hooks/use-long-job';
import { useServices } from '@/src/hooks/use-runtime';

import { shareExport, type FileFormat, type Progress } from './share-export';

type Exporter = Omit<LongJob<Progress>, 'start'> & {
	failed: boolean;
	start: (format: FileFormat, job: ExportJob) => void;
};

export function useExport(): Exporter {
	const services = useServices();
	const { start, ...running } = useLongJob<Progress>();
	const [failed, setFailed] = useState(false);
	return {
		...running,
		failed,
		start: (format, job) =>
			start(
				(signal, report) => {
					setFailed(false);
					return shareExport(services, format, job, signal, report);
				},
				() => setFailed(true)
			),
	};
}
