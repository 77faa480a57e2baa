import type { Page } from '@playwright/test';

import { createFamily, giveOwnAddress, invite, joinAsRelative } from '../family';
import { openNotebook } from '../notebook';
import { button, tapKeys } from '../steps';
import { familyOfTwo } from '../teen';
import { busyTeen } from './busy-teen';
import { close, radio, tab, type, type Tour } from './tour';

/** Mia shares everything and one goal. Resolves to a link for a relative. */
async function family(parent: Page, teen: Page): Promise<string> {
	await familyOfTwo(parent, teen, busyTeen(), { history: 'All history', goals: ['Bike'] });
	await button(parent, 'Back').click();
	return invite(parent, 'relative');
}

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
		],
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
