import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { API_LIMITS } from '@/src/protocol/limits';
import { goalChange, joining, newChild, newParent, outcomeOf } from '@/test/family/callers';
import { photograph } from '@/test/family/photograph';
import { setUpWorld } from '@/test/family/world';

const world = setUpWorld();

it('answers malformed and oversized requests with a clear 4xx, and changes nothing', async () => {
	const parent = await newParent(world.server);
	const child = await newChild(world.server, parent.code);
	const goal = goalChange();
	await child.send(goal);
	const batch = { batchId: randomUUID(), after: child.after };
	const pledge = {
		id: randomUUID(),
		childId: child.memberId,
		goalId: goal.id,
		amountMinor: 1,
		state: 'promised',
		updatedAt: 1,
	};
	const rule = {
		origin: 'parent',
		mode: 'regular',
		period: 'weekly',
		amountMinor: 1,
		startDate: '2027-01-08',
		updatedAt: 1,
	};
	const setRule = `PUT /children/${child.memberId}/pocket-money/${randomUUID()}`;
	const stored = await world.server.dump();

	const cases: [
		status: number,
		says: string,
		token: string,
		request: string,
		body?: unknown,
		headers?: object,
	][] = [
		[400, 'could not be read', child.token, 'PUT /sync', '{"batchId":'],
		[400, 'batchId', child.token, 'PUT /sync', '['.repeat(100_000) + ']'.repeat(100_000)],
		[400, 'batchId', child.token, 'PUT /sync', 'a=b', { 'content-type': 'text/plain' }],
		[400, 'changes', child.token, 'PUT /sync', { ...batch, changes: Array(900_000).fill(0) }],
		[413, 'too large', child.token, 'PUT /sync', ' '.repeat(API_LIMITS.batchBytes + 1)],
		[
			413,
			'too large',
			child.token,
			'PUT /sync',
			gzipSync(' '.repeat(50e6)),
			{ 'content-encoding': 'gzip' },
		],
		[400, 'intent', child.token, 'DELETE /shared'],
		[
			400,
			'from',
			child.token,
			`DELETE /shared?intent=reset&history=none&${new URLSearchParams(batch).toString()}`,
		],
		[
			400,
			'malformed',
			child.token,
			'POST /media',
			'--x\r\nbroken',
			{ 'content-type': 'multipart/form-data; boundary=x' },
		],
		[400, 'childId', parent.token, 'GET /children/1/shared'],
		[400, 'could not be read', parent.token, 'GET /children/%E0%A4%A/shared'],
		[400, 'cursor', parent.token, `GET /children/${child.memberId}/shared?cursor=1e30`],
		[400, 'amountMinor', parent.token, 'POST /pledges', { ...pledge, amountMinor: 0.5 }],
		[400, 'note', parent.token, 'POST /pledges', { ...pledge, note: 'x'.repeat(201) }],
		[400, 'cannot be stored', parent.token, 'POST /pledges', { ...pledge, note: '\u0000' }],
		[400, 'startDate', parent.token, setRule, { ...rule, startDate: '2027-02-30' }],
		[400, 'startDate', parent.token, setRule, { ...rule, startDate: '0001-01-01' }],
		[400, 'paid once', parent.token, setRule, { ...rule, origin: 'extra' }],
		[400, 'displayName', '', 'POST /join', joining(parent.code, { displayName: '  ' })],
		[
			400,
			'displayName',
			'',
			'POST /join',
			joining(parent.code, { displayName: 'a\r\nBcc: b' }),
		],
		[413, 'too large', '', 'POST /join', joining('x'.repeat(API_LIMITS.bodyBytes))],
		[410, 'Code expired, ask for a new one', '', 'POST /join', joining('WRONG')],
		[404, 'No such route', '', 'POST /nowhere'],
	];
	for (const [status, says, token, request, body, headers] of cases) {
		const [method, path] = request.split(' ');
		const reply = await fetch(world.server.url + path, {
			method,
			headers: {
				authorization: `Bearer ${token}`,
				'content-type': 'application/json',
				...headers,
			},
			body: typeof body === 'string' || body instanceof Buffer ? body : JSON.stringify(body),
		});
		expect([reply.status, (await reply.json()).message], request).toEqual([
			status,
			expect.stringContaining(says),
		]);
	}
	expect(await world.server.dump()).toBe(stored);
});

it('takes only pictures, of a bounded size and number', async () => {
	const child = await newChild(world.server, (await newParent(world.server)).code);
	const [photoId, ...others] = Array.from({ length: API_LIMITS.picturesPerChild + 1 }, () =>
		randomUUID()
	);
	await child.send(...[photoId, ...others].map((id) => goalChange({ photoId: id })));
	const upload = (content: string | Buffer, id = photoId!) =>
		outcomeOf(child.api.uploadPicture(id, new Blob([content])));
	const vast = sharp({
		create: { width: 5_000, height: 5_000, channels: 3, background: 'white' },
	});

	expect(await upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
		'invalid'
	);
	expect(await upload(await vast.png().toBuffer())).toBe('invalid');
	expect(await upload(Buffer.alloc(API_LIMITS.pictureBytes + 1))).toBe('tooLarge');

	const picture = await photograph();
	for (const id of others) expect(await upload(picture, id)).toBe('ok');
	expect(await upload(picture)).toBe('limitReached');
});
