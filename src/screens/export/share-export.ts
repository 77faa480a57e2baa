import { writeCsv } from '@/src/formats/exports/csv';
import type { ExportJob } from '@/src/formats/exports/export-job';
import { writeSpreadsheet } from '@/src/formats/exports/spreadsheet';
import { writeStatement } from '@/src/formats/exports/statement';
import { XLSX_TYPE } from '@/src/formats/exports/xlsx/workbook';
import type { Services } from '@/src/services/services';
import { paced, pacer } from '@/src/work/pace';

export type FileFormat = 'spreadsheet' | 'csv' | 'pdf';

/** The share that is written. A PDF then goes to the print engine, which can't be measured or stopped. */
export type Progress = number | 'printing';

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

	if (format === 'csv') {
		const content = await paced(writeCsv(job), pause);
		await shareSheet.shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
	} else if (format === 'spreadsheet') {
		const content = await paced(writeSpreadsheet(job), pause);
		await shareSheet.shareFile({ name: `${name}.xlsx`, mimeType: XLSX_TYPE, content });
	} else {
		const statement = await paced(writeStatement(job), pause);
		onProgress('printing');
		await nextFrame();
		await printer.sharePdf(name, statement);
	}
}
