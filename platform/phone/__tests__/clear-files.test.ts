import { File, Paths } from 'expo-file-system';

import { files } from '../files';

test('erasing leaves no picked statement or shared export among the caches', async () => {
	const own = ['notebook/1.step.json', 'backups/a.jpg', 'family/a.json', 'damaged/1.step.json'];
	const cached = ['DocumentPicker/statement.csv', 'outgoing/kelumo.pdf', 'chart.png'];
	for (const path of own) new File(Paths.document, path).create({ intermediates: true });
	for (const path of cached) new File(Paths.cache, path).create({ intermediates: true });
	expect([...Paths.document.list(), ...Paths.cache.list()]).toHaveLength(7);

	await files.clear();
	expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});
