import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { settle, setUpWorld } from '@/test/family/world';

const world = setUpWorld();

it('starts a notebook only once there is a seat for it', async () => {
	const [parent, phone] = [await world.parent(), await world.phone({ onboard: false })];
	const forged = { ...(await world.server.identity(randomUUID())), idToken: 'a.b.c' };
	const join = (joinCode: string) =>
		phone.run('join', { joinCode }, { displayName: 'Mia', history: 'all', visibleGoalIds: [] });
	await expect(phone.run('signIn', forged)).rejects.toThrow('signInRefused');
	await expect(join('K7QM4XWD')).rejects.toThrow('expired');
	expect(phone.notebook).toBeUndefined();

	await join(parent.view.joinCode!.code);
	await settle(phone, parent);
	expect(parent.view.children).toMatchObject([{ id: phone.id, currency: 'EUR' }]);
});
