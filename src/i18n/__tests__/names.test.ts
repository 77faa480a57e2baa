import { expect, test } from 'vitest';

import { createFormats } from '../formats';
import { categoryName, estimateName } from '../names';
import { createTranslator } from '../translator';

const formats = createFormats('en-IE', 'EUR', '2027-01-08');

test('a far estimate is a month, unless only its day shows why it misses the deadline', () => {
	expect(estimateName(formats, '2027-04-23', '2027-03-08')).toBe('April');
	expect(estimateName(formats, '2027-04-23', '2027-04-08')).toBe('23 April');
});

test('a soft hyphen does not get into a category’s name, and from there into an export', async () => {
	const { t } = await createTranslator('de');
	expect(categoryName(t, { preset: 'pocketMoney' })).toBe('Taschengeld');
});
