import { writeCsv } from '@/src/formats/exports/csv';
import type { ExportJob } from '@/src/formats/exports/export-job';
import { buildWorkbook, packWorkbook } from '@/src/formats/exports/spreadsheet';
import { writeStatement } from '@/src/formats/exports/statement';
import type { Services } from '@/src/services/services';
import { paced, pacer } from '@/src/work/pace';

export type FileFormat = 'spreadsheet' | 'csv' | 'pdf';

/** The share of the entries that is written, and then a last stage that can't be measured or stopped. */
export type Progress = number | 'finishing';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function nextFrame(): Promise<unknown> {
	return new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
}

/** Rejects once `signal` is aborted. */
export async function shareExport(
	{ shareSheet, printer }: Services,
	format: FileFormat,
	job: ExportJob,
	signal: AbortSignal,
	onProgress: (progress: Progress) => void
): Promise<void> {
	const name = `kelumo-${job.range.from}-${job.range.to}`;
	const pause = pacer(signal, onProgress);
	const finishing = async (): Promise<void> => {
		onProgress('finishing');
		await nextFrame();
	};

	if (format === 'csv') {
		const content = await paced(writeCsv(job), pause);
		await shareSheet.shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
	} else if (format === 'pdf') {
		const statement = await paced(writeStatement(job), pause);
		await finishing();
		await printer.sharePdf(name, statement);
	} else {
		const workbook = await paced(buildWorkbook(job), pause);
		await finishing();
		const content = await packWorkbook(workbook);
		await shareSheet.shareFile({ name: `${name}.xlsx`, mimeType: XLSX, content });
	}
}
