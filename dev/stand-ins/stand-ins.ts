import type { Services } from '@/src/services/services';

import { localDonations } from './local-donations';
import { memoryNotifications } from './memory-notifications';

/** What the dev entries hand in, in place of services that need the outside world. */
export const standIns: Partial<Services> = {
	donations: localDonations,
	notifications: memoryNotifications(),
};
