import type { DonationService } from '@/src/services/donation';

/** Long enough to see the waiting state. */
const PAYING_MS = 800;

/** Always succeeds, and charges nobody. */
export const localDonations: DonationService = {
	donate: () => new Promise((resolve) => setTimeout(() => resolve('paid'), PAYING_MS)),
};
