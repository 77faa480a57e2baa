type DonationAmount = { minor: number; currency: string };

/** `handedOver` means that a page outside the app took over, so the app can't know how it ended. */
export type DonationOutcome = 'paid' | 'cancelled' | 'handedOver';

export type DonationService = {
	/** Rejects when the donation couldn't be made. */
	donate(amount: DonationAmount): Promise<DonationOutcome>;
};
