import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/src/services/printer';

import { shareSheet } from './share-sheet';
import { takeBytes } from './take-bytes';

export const printer: Printer = {
	async sharePdf(name, { html, paper: { width, height, margin } }) {
		const { uri } = await printToFileAsync({
			html,
			width,
			height,
			// For iOS. Android goes by the document's own `@page` rule.
			margins: { top: margin, right: margin, bottom: margin, left: margin },
			// Android would otherwise print at the system's text size.
			textZoom: 100,
		});
		const content = await takeBytes(uri);
		await shareSheet.shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
	},
};
