import type { Id } from '@/src/domain/ids';

/** Where a goal's picture is kept, as a JPEG. */
export function photoPath(photoId: Id): string {
	return `photos/${photoId}.jpg`;
}
