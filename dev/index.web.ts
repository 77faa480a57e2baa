import { browserServices } from '@/platform/browser/services';
import { mount } from '@/src/mount';

import { installSample } from './sample/install-sample';
import { standIns } from './stand-ins/stand-ins';

const runtime = mount({ ...browserServices, ...standIns });
if (location.hostname === 'sample.localhost') void installSample(runtime);
