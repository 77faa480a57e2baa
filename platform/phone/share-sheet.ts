import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/src/services/share-sheet';

export const shareSheet: ShareSheet = {
	async shareFile({ name, mimeType, content }) {
		// The receiving app may read the file after the sheet closes, so it stays until the next share.
		const outgoing = new Directory(Paths.cache, 'outgoing');
		if (outgoing.exists) outgoing.delete();
		const file = new File(outgoing, name);
		file.create({ intermediates: true });
		file.write(content);
		await shareAsync(file.uri, { mimeType });
	},
	async shareText(message) {
		const { action } = await Share.share({ message });
		return action === Share.dismissedAction ? 'dismissed' : 'shared';
	},
};
