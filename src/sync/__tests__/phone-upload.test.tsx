import NativeFormData from 'react-native/Libraries/Network/FormData';

import { memoryFiles } from '@/test/memory-files';

import { picturePart } from '../picture-part';

it('hands React Native a form that names the picture’s file, since it can’t send bytes as a Blob', async () => {
	const sent = new Promise<NativeFormData>((resolve) => {
		class Request {
			open() {}
			setRequestHeader() {}
			send = resolve;
		}
		Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: Request });
	});
	const files = { ...memoryFiles(), imageUri: async (path: string) => `file:///app/${path}` };
	// axios chooses its transport as it loads.
	const { Api } = await import('../api');

	const part = await picturePart(files, 'photos/1.jpg');
	const upload = new Api('', 'token').uploadPicture('1', part);
	await Promise.race([sent, upload]);

	expect((await sent).getParts()).toMatchObject([
		{ fieldName: 'photoId', string: '1' },
		{ fieldName: 'picture', uri: 'file:///app/photos/1.jpg', type: 'image/jpeg' },
	]);
});
