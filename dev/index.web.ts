import { browserServices } from '@/platform/browser/services';
import { mount } from '@/src/mount';

import { installSample } from './sample/install-sample';
import { standIns } from './stand-ins/stand-ins';

// Journeys and the console reach the stand-ins here, and may set some before the page loads.
Reflect.set(globalThis, 'standIns', Object.assign(standIns, Reflect.get(globalThis, 'standIns')));

const runtime = mount({ ...browserServices, ...standIns });
// `localeStore.setState({ language: 'fi' })` shows the open screen in another language.
Reflect.set(globalThis, 'localeStore', runtime.locale);
if (location.hostname === 'sample.localhost') void installSample(runtime);
