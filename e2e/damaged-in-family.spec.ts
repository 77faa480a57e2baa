import { TestNotebook } from '@/test/test-notebook';

import { putFiles, storedPaths, today } from './support/notebook';
import { addSpend, balance, button, text } from './support/steps';
import { familyOfTwo } from './support/teen';
import { expect, test } from './support/test';

test('a teen who starts again after losing every file keeps their seat, and gets the shared entries back', async ({
	page: parent,
	newPhone,
}) => {
	test.slow();
	const [teen, mia] = [await newPhone(), new TestNotebook(today())];
	mia.spend(9_00, { note: 'Cinema' });
	await familyOfTwo(parent, teen, mia.notebook, { history: 'All history' });
	await expect(text(parent, 'Cinema')).toBeVisible();

	await teen.goto('/icon-192.png');
	const paths = await storedPaths(teen);
	await putFiles(teen, Object.fromEntries(paths.map((path) => [path, '{"vers'])));
	await teen.goto('/');
	await button(teen, 'Start again').click();
	await button(teen.getByRole('dialog'), 'Start again').click();
	await button(teen, 'Review').click();
	await button(teen, 'Resume sharing').click();
	await button(teen, 'Done').click();
	await addSpend(teen, 'Food', '1', 'Gum');

	await expect(balance(teen)).toContainText('10.00');
	await expect(text(parent, /^(Gum|Cinema)$/)).toHaveText(['Gum', 'Cinema']);
});
