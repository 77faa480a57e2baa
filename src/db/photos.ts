import type { Id } from '@/src/domain/ids';

export const PHOTO_FOLDER = 'photos';

export function photoPath(id: Id): string {
	return `${PHOTO_FOLDER}/${id}.jpg`;
}
