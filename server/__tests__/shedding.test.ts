import { expect, it } from 'vitest';

import { newParent } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

import { MOST_WAITING } from '../http/shedding';

const world = setUpWorld();

it('lets no endless line form behind a stuck database, and serves those who waited', async () => {
	const { url, query } = world.server;
	const { familyId, token } = await newParent(world.server);
	const statuses: number[] = [];
	const read = async () => {
		const headers = { Authorization: `Bearer ${token}` };
		statuses.push((await fetch(`${url}/families/${familyId}`, { headers })).status);
	};

	await query('begin; lock table sessions');
	const reads = Array.from({ length: MOST_WAITING + 50 }, read);
	await expect.poll(() => statuses.length).toBeGreaterThanOrEqual(40);
	expect(new Set(statuses)).toEqual(new Set([503]));

	await query('commit');
	await Promise.all(reads);
	expect(statuses.filter((status) => status === 200).length).toBeGreaterThanOrEqual(MOST_WAITING);
});
