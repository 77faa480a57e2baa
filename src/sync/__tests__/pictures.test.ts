import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { photoPath } from '@/src/db/photos';
import { chooseHistory } from '@/src/domain/family/membership';
import { updateGoal } from '@/src/domain/goals/actions';
import type { Phone } from '@/test/family/phone';
import { photograph } from '@/test/family/photograph';
import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

async function goalWithPicture(teen: Phone, visibleToFamily = true) {
	const photoId = randomUUID();
	await teen.files.create(photoPath(photoId), await photograph(2_000));
	const held = async () =>
		(await world.server.query('select from pictures where photo_id = $1', [photoId])).length;
	return { photoId, held, goalId: await teen.goal('Bike', { photoId, visibleToFamily }) };
}

it('retries a failed upload, and shows a relative the picture small and without its location', async () => {
	const { parent, teen } = await world.family();
	const relative = await world.relative(parent);
	let uploads = 0;
	teen.network.fate = (request) =>
		request === 'POST /media' && ++uploads === 1 ? 'lost' : 'delivered';
	const { photoId } = await goalWithPicture(teen);

	await expect.poll(() => relative.state.relativeSeat.pictures[photoId]).toBeDefined();
	const [, base64] = relative.state.relativeSeat.pictures[photoId]!.split(',');
	const { width, exif } = await sharp(Buffer.from(base64!, 'base64')).metadata();
	expect([width, exif]).toEqual([1_024, undefined]);
	expect((await sharp(await photograph()).metadata()).exif).toBeDefined();
});

it('never uploads a hidden goal’s picture', async () => {
	const { teen } = await world.family();
	const hidden = await goalWithPicture(teen, false);
	await expect.poll((await goalWithPicture(teen)).held).toBe(1);
	expect(teen.network.requests.join()).not.toContain(hidden.photoId);
});

it('deletes a picture everywhere when its goal is hidden, and sends it again when it is shown', async () => {
	const { parent, teen } = await world.family();
	const { goalId, photoId, held } = await goalWithPicture(teen);
	await expect.poll(() => Object.keys(parent.state.seat.pictures)).toEqual([photoId]);

	await teen.commit(updateGoal(goalId, { visibleToFamily: false }));
	await expect.poll(() => [...parent.files.disk.keys()].join()).not.toContain(photoId);
	expect([await held(), parent.state.seat.pictures]).toEqual([0, {}]);

	await teen.commit(updateGoal(goalId, { visibleToFamily: true }));
	await expect.poll(held).toBe(1);
	await teen.commit(chooseHistory('none'));
	await settle(teen);
	await expect.poll(held).toBe(1);
});
