import { runDaily } from '@/platform/phone/background';
import { phoneServices } from '@/platform/phone/services';
import { mount } from '@/src/mount';
import { backUpIfDue } from '@/src/store/backups/daily';
import { runChores } from '@/src/store/chores';

const runtime = mount(phoneServices);
runDaily(async () => {
	await runChores(runtime).finally(() => backUpIfDue(runtime));
	if (runtime.store.notebook?.membership) await runtime.family.run('refresh');
});
