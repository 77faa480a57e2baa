import { Linking } from 'react-native';

import { donationPage } from '../donation-page';

const openURL = jest.spyOn(Linking, 'openURL');
const page = donationPage('https://give.example/kelumo?sum={amount}&in={currency}')!;

test('the page gets the amount, and opening it is not claimed as a payment', async () => {
	expect(await page.donate({ minor: 450, currency: 'EUR' })).toBe('handedOver');
	expect(openURL).toHaveBeenCalledWith('https://give.example/kelumo?sum=4.50&in=EUR');
});

test('a phone that cannot open the page reports a failure', async () => {
	openURL.mockRejectedValueOnce(new Error('No browser'));
	await expect(page.donate({ minor: 100, currency: 'EUR' })).rejects.toThrow('No browser');
});

test.each([undefined, '', 'http://give.example'])(
	'the address %p opens no donations',
	(address) => {
		expect(donationPage(address)).toBeUndefined();
	}
);
