import './keyboard-access';
import './orderly-history';
import type { Services } from '@/src/services/services';

import { device } from '../common/device';
import { donationPage } from '../common/donation-page';
import { asyncStorage, flags } from '../common/flags';
import { lifecycle } from '../common/lifecycle';
import { cipher } from './cipher';
import { documents } from './documents';
import { files } from './files';
import { photos } from './photos';
import { printer } from './printer';
import { scanner } from './scanner';
import { shareSheet } from './share-sheet';
import { signIn } from './sign-in';
import { snapshots } from './snapshots';

export const browserServices: Services = {
	cipher,
	device,
	documents,
	donations: donationPage(process.env.EXPO_PUBLIC_DONATION_URL),
	files,
	flags,
	lifecycle,
	scanner,
	photos,
	// A browser has no keychain. The page's content security policy keeps foreign scripts out.
	secrets: asyncStorage('kelumo.secret.'),
	serverUrl: location.origin,
	shareSheet,
	printer,
	snapshots,
	signIn,
};
