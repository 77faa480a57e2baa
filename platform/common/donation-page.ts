import { Linking } from 'react-native';

import { typedText } from '@/src/domain/money/amount';
import type { DonationService } from '@/src/services/donation';

/** Opens an `https` page, with `{amount}` and `{currency}` in its address filled in. */
export function donationPage(address: string | undefined): DonationService | undefined {
	if (!address?.startsWith('https://')) return undefined;
	return {
		async donate({ minor, currency }) {
			await Linking.openURL(
				address.replaceAll('{amount}', typedText(minor)).replaceAll('{currency}', currency)
			);
			return 'handedOver';
		},
	};
}
