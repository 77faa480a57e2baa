import './plural-rules';
import type { Services } from '@/src/services/services';

import { device } from '../common/device';
import { donationPage } from '../common/donation-page';
import { flags } from '../common/flags';
import { lifecycle } from '../common/lifecycle';
import { cipher } from './cipher';
import { documents } from './documents';
import { files } from './files';
import { notifications } from './notifications';
import { photos } from './photos';
import { printer } from './printer';
import { scanner } from './scanner';
import { secrets } from './secrets';
import { shareSheet } from './share-sheet';
import { signIn } from './sign-in';
import { snapshots } from './snapshots';

export const phoneServices: Services = {
	cipher,
	device,
	documents,
	donations: donationPage(process.env.EXPO_PUBLIC_DONATION_URL),
	files,
	flags,
	lifecycle,
	notifications,
	scanner,
	photos,
	secrets,
	serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
	shareSheet,
	printer,
	snapshots,
	signIn,
};
