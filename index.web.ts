import { workOffline } from '@/platform/browser/offline';
import { browserServices } from '@/platform/browser/services';
import { mount } from '@/src/mount';

mount(browserServices);
// Without it the app still works for as long as there is a network.
addEventListener('load', () => void workOffline().catch(() => undefined));
