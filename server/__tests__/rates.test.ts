import { describe, expect, it } from 'vitest';

import { entryChange, newChild, newParent } from '@/test/family/callers';
import { setUpWorld } from '@/test/family/world';

import { RATES } from '../http/rate-limits';

const { points } = RATES.guesses;

function guess(url: string, forwardedFor: string, joinCode = 'WRONG') {
	const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
	return fetch(`${url}/join/preview`, {
		method: 'POST',
		headers,
		body: JSON.stringify({ joinCode }),
	});
}

async function answered(url: string, from: (attempt: number) => string, joinCode?: string) {
	const replies = await Promise.all(
		Array.from({ length: points + 5 }, (_, n) => guess(url, from(n), joinCode))
	);
	return replies.filter(({ status }) => status !== 429).length;
}

describe('behind a proxy', () => {
	const world = setUpWorld({ proxies: 1 });

	it('stops one address guessing, even the right code, and nobody else', async () => {
		const { url } = world.server;
		const { code } = await newParent(world.server);
		expect(await answered(url, (n) => `198.51.100.${n}, 192.0.2.1`)).toBe(points);

		const refused = await guess(url, '192.0.2.1', code);
		expect(refused.status).toBe(429);
		expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
		expect((await guess(url, '192.0.2.2', code)).status).toBe(200);
	});

	it('counts a whole IPv6 network as one address', async () => {
		expect(await answered(world.server.url, (n) => `2001:db8::${n + 1}`)).toBe(points);
	});

	it('doesn’t charge a school’s one address for right codes', async () => {
		const { code } = await newParent(world.server);
		for (let pupil = 0; pupil <= points; pupil++) {
			expect((await guess(world.server.url, '192.0.2.1', code)).status).toBe(200);
		}
	});
});

describe('without a proxy', () => {
	const world = setUpWorld();

	it('stops one member’s reads at their rate, and neither their writes nor another member', async () => {
		const parent = await newParent(world.server);
		const child = await newChild(world.server, parent.code);
		await child.shared();
		await world.server.query('update rate_limits set points = $1 where key = $2', [
			RATES.reads.points - 1,
			`reads:${child.memberId}`,
		]);

		await child.shared();
		await expect(child.shared()).rejects.toThrow('tooManyTries');
		expect(await child.send(entryChange())).toEqual([]);
		expect((await parent.view()).children).toHaveLength(1);
	});

	it('believes no X-Forwarded-For', async () => {
		expect(await answered(world.server.url, (n) => `192.0.2.${n}`)).toBe(points);
	});
});
