import backupText from './backup.json';
import categoriesText from './categories.json';
import chartsText from './charts.json';
import commonText from './common.json';
import donationText from './donation.json';
import entryText from './entry.json';
import exportText from './export.json';
import familyText from './family.json';
import goalsText from './goals.json';
import helpText from './help.json';
import homeText from './home.json';
import importText from './import.json';
import mailText from './mail.json';
import onboardingText from './onboarding.json';
import parentText from './parent.json';
import planningText from './planning.json';
import relativeText from './relative.json';
import remindersText from './reminders.json';
import settingsText from './settings.json';
import teenText from './teen.json';
import transactionsText from './transactions.json';

export const english = {
	backup: backupText,
	categories: categoriesText,
	charts: chartsText,
	common: commonText,
	donation: donationText,
	entry: entryText,
	export: exportText,
	family: familyText,
	goals: goalsText,
	help: helpText,
	home: homeText,
	import: importText,
	mail: mailText,
	onboarding: onboardingText,
	parent: parentText,
	planning: planningText,
	relative: relativeText,
	reminders: remindersText,
	settings: settingsText,
	teen: teenText,
	transactions: transactionsText,
};
