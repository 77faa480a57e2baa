import { createHash, randomUUID } from 'node:crypto';

import { localTime } from '@/src/domain/calendar';
import type { Services } from '@/src/services/services';

import { memoryFiles } from './memory-files';
import { memoryKeyValue } from './memory-key-value';
import { nodeCipher } from './node-cipher';

/** A device in memory, in Ireland, at noon on the day that `TestNotebook` starts on. */
export function testServices(overrides: Partial<Services> = {}): Services {
	return {
		cipher: nodeCipher,
		device: {
			newId: randomUUID,
			sha256: async (text) => createHash('sha256').update(text).digest('base64'),
			now: () => localTime('2027-01-08'),
			locale: () => ({ languages: ['en-IE'], region: 'IE' }),
			feel: () => undefined,
			readClipboard: async () => '',
		},
		documents: { pick: async () => undefined },
		files: memoryFiles(),
		flags: memoryKeyValue(),
		lifecycle: { onForeground: () => () => undefined, onOnline: () => () => undefined },
		scanner: { load: async () => ({ Viewfinder: () => null }) },
		photos: { pick: async () => undefined },
		secrets: memoryKeyValue(),
		serverUrl: '',
		shareSheet: { shareFile: async () => undefined, shareText: async () => 'shared' },
		signIn: { returnTo: 'app', ask: async () => 'cancelled' },
		printer: { sharePdf: async () => undefined },
		snapshots: { take: async () => new Uint8Array() },
		...overrides,
	};
}
