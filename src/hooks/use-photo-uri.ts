import { useEffect, useState } from 'react';

import { photoPath } from '@/src/db/photos';
import type { Id } from '@/src/domain/ids';

import { useServices } from './use-runtime';

/** Undefined while it loads, and for a picture that is missing. */
export function usePhotoUri(photoId: Id | undefined): string | undefined {
	const { files } = useServices();
	const [found, setFound] = useState<Record<Id, string>>({});
	useEffect(() => {
		if (photoId === undefined) return;
		files.imageUri(photoPath(photoId)).then(
			(uri) => setFound((earlier) => ({ ...earlier, [photoId]: uri })),
			() => undefined
		);
	}, [files, photoId]);
	return photoId === undefined ? undefined : found[photoId];
}
