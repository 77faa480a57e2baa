import { photoPicker } from '../common/photo-picker';

export const photos = photoPicker(
	async (blobUrl) => new Uint8Array(await (await fetch(blobUrl)).arrayBuffer())
);
