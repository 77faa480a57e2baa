import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll } from 'vitest';

import type { History } from '@/src/domain/family/records';

import { tokenOf } from './callers';
import { startNetwork, type Network } from './network';
import { Phone } from './phone';
import { startTestServer, type TestServer } from './test-server';

export class NetworkedPhone extends Phone {
	constructor(readonly network: Network) {
		super(network.url);
	}

	reconnect() {
		this.network.online = true;
		this.announceOnline();
	}
}

/** A server for the test file, and phones that last for one test. */
export function setUpWorld(...options: Parameters<typeof startTestServer>) {
	const phones: NetworkedPhone[] = [];

	const world = {
		server: undefined as unknown as TestServer,

		async phone({ onboard = true } = {}) {
			const phone = new NetworkedPhone(await startNetwork(world.server.url));
			phones.push(phone);
			return phone.start({ onboard });
		},

		async parent(account: string = randomUUID(), linkToken?: string) {
			const phone = await world.phone();
			const identity = await world.server.identity(account);
			await phone.run('signIn', { ...identity, displayName: 'Alex' }, linkToken);
			return phone;
		},

		async join(
			teen: NetworkedPhone,
			parent: Phone,
			history: History,
			code = parent.view.joinCode!.code
		) {
			const visibleGoalIds = (teen.notebooks.notebook?.goals.all() ?? [])
				.filter((goal) => goal.visibleToFamily)
				.map(({ id }) => id);
			await teen.run(
				'join',
				{ joinCode: code },
				{ displayName: 'Mia', history, visibleGoalIds }
			);
			await settle(teen, parent);
			return teen;
		},

		async family(history: History = 'all') {
			const parent = await world.parent();
			return { parent, teen: await world.join(await world.phone(), parent, history) };
		},

		async relative(parent: Phone) {
			const { link } = await parent.run('invite', { role: 'relative' });
			const phone = await world.phone({ onboard: false });
			await phone.run('joinAsRelative', tokenOf(link), 'Grandma');
			await settle(phone);
			return phone;
		},
	};

	beforeAll(async () => {
		world.server = await startTestServer(...options);
	});
	afterEach(async () => {
		for (const phone of phones.splice(0)) {
			await phone.stop();
			phone.network.close();
		}
		world.server.clock.aheadMs = 0;
		await world.server.query('delete from rate_limits');
	});
	afterAll(() => world.server.close());
	return world;
}

/** Each phone in turn sends what it has and reads what is new. */
export async function settle(...phones: Phone[]) {
	for (const phone of phones) await phone.run('refresh');
}
