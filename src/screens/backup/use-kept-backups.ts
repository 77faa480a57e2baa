import { useEffect, useState } from 'react';

import { listBackups, type KeptBackup } from '@/src/db/kept-backups';
import { useRuntime } from '@/src/hooks/use-runtime';

/** Newest first, and undefined until they have been listed. */
export function useKeptBackups(): KeptBackup[] | undefined {
	const { services, store } = useRuntime();
	const [backups, setBackups] = useState<KeptBackup[]>();
	useEffect(() => {
		const list = (): void =>
			void listBackups(services.files).then(setBackups, () => setBackups([]));
		list();
		// Each backup, restore and erase changes the notebook too.
		return store.state.subscribe(list);
	}, [services, store]);
	return backups;
}
