import type { Page } from '@playwright/test';

import { pathOf } from '@/src/db/stored-file';

import { choosePassword, downloadFile, pickFile, unlock } from '../backup';
import { openNotebook, putFiles, today } from '../notebook';
import { button } from '../steps';
import { busyTeen } from './busy-teen';
import { close, radio, tab, toggle, type, type Tour } from './tour';

const from = (path: string) => (page: Page) => openNotebook(page, busyTeen(), path);

const chooseStatement = (lines: string[]) => async (page: Page) => {
	const choosing = page.waitForEvent('filechooser');
	await button(page, /^Choose a(nother)? file/).click();
	const buffer = Buffer.from(lines.join('\n'));
	await (await choosing).setFiles({ name: 'bank.csv', mimeType: 'text/csv', buffer });
};

const STATEMENT = [
	'Date;Description;Amount',
	`${today()};Lunch;-31,70`,
	`${today()};Bus;-2,00`,
	`${today()};Tips;20,00`,
	'2026-02-31;Kiosk;-1,00',
];

export const TOURS_ALONE: Tour[] = [
	{
		name: 'a new install',
		start: (page) => page.goto('/'),
		stops: [
			['Welcome', 'Use alone'],
			['Languages', 'Japanese', 'English'],
			['Sign-in', 'Continue with Google', close, 'Create a family'],
			['Restore', 'Choose a file', (page) => page.goto('/restore')],
			['Empty Home', 'No entries yet', 'Back', 'Use alone'],
			['Empty Transactions', /^What you spend and get/, tab('Transactions')],
			['Empty Goals', 'Saving for something?', tab('Goals')],
			['Empty Charts', 'Nothing to chart yet', tab('Charts')],
			['Not found', 'Nothing here', (page) => page.goto('/nowhere')],
		],
	},
	{
		name: 'entries',
		async start(page) {
			await putFiles(page, { [pathOf('step', 2)]: '{"version":1,"chan' });
			await from('/')(page);
		},
		stops: [
			['Damaged notebook', 'Your notebook is damaged'],
			['Home', 'Spend on', 'Open the rest'],
			['Count my money', 'How much do you have right now?', 'Count my money'],
			['Entry with an error', 'Enter an amount', 'Back', 'Add transaction', 'Save'],
			['Entry over a limit', /over the month’s limit/, radio('Food'), '4'],
			['Choosing a category', 'New category', 'All'],
			['Choosing a day', 'Another day', close, 'Today'],
			['Choosing a goal', 'Pay from goal', close, 'Goal'],
			['Saved', 'Undo', close, 'Save'],
		],
	},
	{
		name: 'lists and charts',
		start: from('/transactions'),
		stops: [
			['Transactions', 'Lunch'],
			['Choosing a month', 'All months', 'Month'],
			['Deleting an entry', 'Delete this entry?', close, 'Lunch', 'Delete'],
			['Charts', 'Limits', close, 'Close', tab('Charts')],
			['Sharing a chart', 'Show amounts', 'Share'],
			['Sharing amounts', 'Show amounts', radio('In and out'), toggle('Show amounts')],
		],
	},
	{
		name: 'goals',
		start: from('/goals'),
		stops: [
			['Goals', 'Bike'],
			['New goal', 'Enter an amount', 'New goal', toggle('Deadline'), 'Save'],
			['Leaving a form', 'Leave without saving?', 'Back'],
			['Goal', 'What if I save more?', 'Leave', 'Bike'],
			['Goal’s menu', 'Archive', 'More'],
			['Contribution', /^The rest/, close, 'Add contribution'],
			['Sharing a goal', 'Show amounts', 'Back', 'Share'],
			['Reached goal', /^You made it/, 'Back', 'Back', 'Book'],
			['Buying it', 'What did it cost?', 'I bought it'],
		],
	},
	{
		name: 'settings',
		start: from('/settings'),
		stops: [
			['Settings', 'Appearance'],
			['Name', 'Save', 'Your name'],
			['Appearance', 'Dark', close, 'Appearance'],
			['Currencies', 'Swiss franc', close, 'Currency', type('Search', 'fr')],
			['Categories', 'Transport', close, 'Categories'],
			['Category', 'Monthly limit', 'Food'],
			['Icons', 'Icon', 'Change icon'],
			['Moving entries', /^Which category should/, close, 'Delete'],
		],
	},
	{
		name: 'plans and help',
		start: from('/settings'),
		stops: [
			['Pocket money', 'A fixed amount', 'Pocket money', toggle('Save first')],
			['Repeating entries', 'Spending a year', 'Back', 'Leave', 'Repeating entries'],
			['Repeat’s menu', 'Pause', 'Gym'],
			['Repeating entry', 'Next date', 'Edit'],
			['Reminders', 'Evening nudge', 'Back', 'Back', 'Reminders', toggle('Remind me')],
			['Help', /^No\. It’s a notebook/, 'Back', 'Help', 'Does Kelumo move'],
			['Privacy', 'Your notebook is yours', 'Back', 'Privacy'],
			['Donation', /^A donation unlocks nothing/, 'Back', 'Support development'],
			['Thanks', 'Thank you!', 'Donate'],
		],
	},
	{
		name: 'files',
		start: from('/settings'),
		stops: [
			['Backup', 'Create protected file', 'Backup'],
			['Password', 'Choose a password', choosePassword],
			[
				'Wrong password',
				'Wrong password',
				async (page) => pickFile(page, await downloadFile(page)),
				(page) => unlock(page, 'a guess'),
			],
			['Before a restore', 'This backup', (page) => unlock(page)],
			['Export', 'From', 'Back', 'Back', 'Export', radio('Choose dates')],
			['Import', 'Add a bank statement', 'Back', 'Import'],
			['Refused file', 'This is a PDF', chooseStatement(['%PDF-1.7'])],
			['Import’s preview', 'Possible duplicate', chooseStatement(STATEMENT)],
			['Columns', 'Main columns', 'Columns'],
		],
	},
];
