import { useEffect, useState } from 'react';

import { photoPath } from '@/src/db/photos';
import type { Id } from '@/src/domain/ids';

import { useServices } from './use-runtime';

/** An address for each picture, once it has loaded. One that is missing never gets any. */
export function usePhotoUris(photoIds: readonly Id[]): Record<Id, string> {
	const { files } = useServices();
	const [found, setFound] = useState<Record<Id, string>>({});
	// As text, so that a new array of the same ids loads nothing again.
	const wanted = photoIds.join();
	useEffect(() => {
		for (const photoId of wanted.split(',').filter(Boolean)) {
			files.imageUri(photoPath(photoId)).then(
				(uri) => setFound((earlier) => ({ ...earlier, [photoId]: uri })),
				() => undefined
			);
		}
	}, [files, wanted]);
	return found;
}

export function usePhotoUri(photoId: Id = ''): string | undefined {
	return usePhotoUris([photoId])[photoId];
}
