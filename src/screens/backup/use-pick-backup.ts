import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { showToast } from '@/src/components/ui/toast';
import { useServices } from '@/src/hooks/use-runtime';
import { useSingleFlight } from '@/src/hooks/use-single-flight';
import type { PickedDocument } from '@/src/services/documents';

/** Carries a picked file to the Restore screen, which an address can't. */
export const usePickedBackup = create<{ file?: PickedDocument; serial: number }>(() => ({
	serial: 0,
}));

function carry(file?: PickedDocument): void {
	usePickedBackup.setState(({ serial }) => ({ file, serial: serial + 1 }));
}

export const forgetPickedBackup = (): void => carry();

const openRestore = (): void => router.push('/restore');

export function usePickBackup(onPicked = openRestore): () => void {
	const { t } = useTranslation();
	const { documents } = useServices();
	return useSingleFlight(async () => {
		const file = await documents
			.pick()
			.catch(() => showToast({ text: t('common.loadFailed.title'), failed: true }));
		if (!file) return;
		carry(file);
		onPicked();
	});
}
