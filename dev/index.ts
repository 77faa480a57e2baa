import { phoneServices } from '@/platform/phone/services';
import { mount } from '@/src/mount';

import { installSample } from './sample/install-sample';
import { standIns } from './stand-ins/stand-ins';

const runtime = mount({ ...phoneServices, ...standIns });
if (process.env.EXPO_PUBLIC_SAMPLE) void installSample(runtime);
