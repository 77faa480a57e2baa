import { phoneServices } from '@/platform/phone/services';
import { askInBrowser } from '@/platform/phone/sign-in';
import { mount } from '@/src/mount';

import { installSample } from './sample/install-sample';
import { standIns } from './stand-ins/stand-ins';

const runtime = mount({
	...phoneServices,
	...standIns,
	// The dev server trusts only its own sign-in page, and would refuse a token from Apple's sheet.
	signIn: { returnTo: 'app', ask: (_attempt, { authorizeUrl }) => askInBrowser(authorizeUrl) },
});
if (process.env.EXPO_PUBLIC_SAMPLE) void installSample(runtime);
