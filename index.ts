import { runDaily } from '@/platform/phone/background';
import { phoneServices } from '@/platform/phone/services';
import { mount } from '@/src/mount';
import { runChores } from '@/src/store/chores';

const runtime = mount(phoneServices);
runDaily(() => runChores(runtime));
