import type { Services } from '@/src/services/services';

/** What the dev entries hand in, in place of services that need the outside world. */
export const standIns: Partial<Services> = {};
