import { browserServices } from '@/platform/browser/services';
import { mount } from '@/src/mount';

mount(browserServices);
