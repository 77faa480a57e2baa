import { expect, it, onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { startNetwork } from '@/test/family/network';
import { testServices } from '@/test/test-services';

import { Departures } from '../departures';
import { readSecret } from '../keyring';

it('forgets no departure when two change the list at once', async () => {
	const network = await startNetwork('');
	network.cut();
	const services = testServices({ serverUrl: network.url });
	const departures = new Departures({ ...services, state: createStore(() => ({})) });
	onTestFinished(() => departures.stop().then(() => network.close()));

	await Promise.all([departures.add('first'), departures.add('second')]);
	expect(await readSecret(services.secrets, 'departures')).toEqual(['first', 'second']);
});
