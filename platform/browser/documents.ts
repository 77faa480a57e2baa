import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/src/services/documents';

export const documents: DocumentPicker = {
	async pick() {
		const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
		if (!file) return undefined;
		return {
			name: file.name,
			size: file.size,
			read: async () => new Uint8Array(await file.arrayBuffer()),
		};
	},
};
