import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/src/services/documents';

export const documents: DocumentPicker = {
	async pick() {
		// Any type: banks' files come with every media type there is, or none.
		const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
		if (!asset) return undefined;
		const copy = new File(asset.uri);
		return { name: asset.name, size: copy.size, read: () => copy.bytes() };
	},
};
