import type { Page } from '@playwright/test';

import { createFamily, giveOwnAddress, invite, joinAsRelative } from '../family';
import { openNotebook } from '../notebook';
import { addSpend, button, startAlone, tapKeys } from '../steps';
import { familyOfTwo, typeCode } from '../teen';
import { busyTeen } from './busy-teen';
import { close, radio, tab, type, type Tour } from './tour';

const SHARING = { history: 'All history' as const, goals: ['Bike'] };

/** Mia shares everything and one goal. Resolves to a link for a relative. */
async function family(parent: Page, teen: Page): Promise<string> {
	await familyOfTwo(parent, teen, busyTeen(), SHARING);
	await button(parent, 'Back').click();
	return invite(parent, 'relative');
}

const goOffline = (page: Page) => page.context().setOffline(true);

export const TOURS_IN_A_FAMILY: Tour[] = [
	{
		name: 'joining',
		async start(teen, newPhone) {
			const { code } = await createFamily(await newPhone());
			await giveOwnAddress(teen);
			await openNotebook(teen, busyTeen(), '/join');
			await type('Or type the code', code)(teen);
		},
		stops: [
			['Join without a camera', /^(Camera needed|The camera isn’t available)/],
			['Whose family', 'Is this your family?', 'Continue'],
			['Goals to show', /^Which goals/, type('Your name', 'Mia'), 'Continue'],
			['History to share', 'Nothing past', 'Continue'],
		],
	},
	{
		name: 'a teen in a family',
		async start(teen, newPhone) {
			const relative = await newPhone();
			await joinAsRelative(relative, await family(await newPhone(), teen), 'Nan');
			await button(relative, 'Promise a gift').click();
			await tapKeys(relative, '20');
			await button(relative, 'Promise').click();
		},
		stops: [
			['Home with news', /^Nan promised/],
			['Private entry', 'Private', 'Add transaction', 'Shared'],
			['A promised gift', 'I got it', 'Close', tab('Goals')],
			['A teen’s Settings', 'Leave family', tab('Settings')],
			['Sharing', 'Nothing past', 'Sharing'],
			['Sharing less', 'Share less', radio('Nothing past')],
			['Members', /^Relative · sees/, close, 'Back', 'Family members'],
			['What parents see', /^This is your parents’ screen/, 'Back', 'See what my parents'],
			[
				'Offline Home',
				/will reach your family/,
				'Back',
				tab('Home'),
				goOffline,
				(page) => addSpend(page, 'Games', '4'),
			],
			[
				'Leaving offline',
				/can still see what you shared/,
				tab('Settings'),
				'Leave family',
				(page) => button(page.getByRole('dialog'), 'Leave family').click(),
				tab('Home'),
			],
		],
	},
	{
		name: 'a teen’s new phone',
		async start(teen, newPhone) {
			const parent = await newPhone();
			await familyOfTwo(parent, await newPhone(), busyTeen(), SHARING);
			await button(parent, 'More').click();
			await button(parent, /^New phone/).click();
			const code = await parent.getByRole('dialog').getByTestId('join-code').innerText();
			await giveOwnAddress(teen);
			await startAlone(teen);
			await addSpend(teen, 'Games', '4');
			await teen.goto('/join');
			await typeCode(teen, code);
		},
		stops: [
			['Welcome back', 'Welcome back, Mia'],
			['Home, with sharing paused', 'Sharing is paused', 'Join family'],
			['Review', 'Only on this phone', 'Review'],
			['Reviewed', 'Sharing is back on', 'Resume sharing'],
		],
	},
	{
		name: 'a parent',
		start: async (parent, newPhone) => family(parent, await newPhone()),
		stops: [
			['Family, with six tabs', 'Scan to join'],
			['Invitation', 'Share link', 'Invite parent'],
			['Child View', 'Lunch', close, 'Mia'],
			['A child’s pocket money', 'Start date', 'Pocket money', radio('Regular')],
			['Extra', 'Extra for Mia', type('Amount', '5'), 'Save', 'Give extra'],
			['A child’s goals', 'Promise a gift', 'Back', tab('Goals')],
			['A child’s menu', 'Remove from family', 'More'],
			['New phone', /^On the new phone/, 'New phone'],
			['A parent’s Settings', 'Sign out', close, 'Back', tab('Settings')],
			['Deleting the family', 'Delete the family?', 'Delete family'],
			[
				'A parent’s promise',
				/^For Mia/,
				close,
				tab('Family'),
				'Mia',
				tab('Goals'),
				'Promise a gift',
			],
			['Offline Child View', /will be sent later/, goOffline, '5', 'Promise'],
			['Offline Family', 'Scan to join', 'Back'],
		],
	},
	{
		name: 'a second parent',
		async start(invited, newPhone) {
			const first = await newPhone();
			await createFamily(first);
			await giveOwnAddress(invited);
			await invited.goto(await invite(first, 'parent'));
		},
		stops: [['A parent’s invitation', /^Join .* as a parent/]],
	},
	{
		name: 'a relative',
		async start(relative, newPhone) {
			await giveOwnAddress(relative);
			await relative.goto(await family(await newPhone(), await newPhone()));
		},
		stops: [
			['A relative’s invitation', 'See their goals'],
			['Shared goals', 'Bike', type('Your name', 'Nan'), 'See their goals'],
			['Promising', /^For Mia/, 'Promise a gift'],
			['Promised', /will mark it/, '5', 'Promise'],
			['A relative’s menu', 'Change my name', 'More'],
			['Dead link', 'This link no longer works', (page) => page.goto(`/r/${'a'.repeat(32)}`)],
		],
	},
];
