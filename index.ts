import { runDaily } from '@/platform/phone/background';
import { phoneServices } from '@/platform/phone/services';
import { mount } from '@/src/mount';
import { runChores } from '@/src/store/chores';

const runtime = mount(phoneServices);
runDaily(async () => {
	await runChores(runtime);
	if (runtime.store.notebook?.membership) await runtime.family.run('refresh');
});
