import { randomUUID } from 'node:crypto';

import type { Copy } from '@/src/domain/family/copy-schemas';
import type { Input, Seat } from '@/src/protocol/calls';
import { Api } from '@/src/sync/api';

import type { TestServer } from './test-server';

export const tokenOf = (link: string) => link.replace(/.*\//, '');

export function entryChange(
	copy: Partial<Copy<'entry'>> = {},
	id: string = randomUUID(),
	updatedAt = 1
) {
	const usual = {
		createdAt: 1,
		type: 'spend',
		amountMinor: 4_50,
		date: '2027-01-08',
		source: 'manual',
	} as const;
	return { kind: 'entry', id, updatedAt, copy: { ...usual, categoryId: id, ...copy } } as const;
}

export function goalChange(copy: Partial<Copy<'goal'>> = {}) {
	const usual = { createdAt: 1, name: 'Bike', icon: 'bike', targetMinor: 100_00, savedMinor: 0 };
	return { kind: 'goal', id: randomUUID(), updatedAt: 1, copy: { ...usual, ...copy } } as const;
}

export function joining(joinCode: string, fields: Partial<Input<'join'>> = {}): Input<'join'> {
	return {
		joinCode,
		deviceId: randomUUID(),
		displayName: 'Mia',
		currency: 'EUR',
		scope: { history: 'all' },
		...fields,
	};
}

/** A member who calls the API directly, without the app's sync client. */
export function callerAt({ url }: TestServer, seat: Seat) {
	const api = new Api(url, seat.token);
	return { ...seat, api, view: () => api.call('readFamily', { familyId: seat.familyId }) };
}

export async function newChild(server: TestServer, ...input: Parameters<typeof joining>) {
	const granted = await server.visitor.call('join', joining(...input));
	const child = {
		...callerAt(server, granted),
		after: granted.lastBatchId,
		async send(...changes: unknown[]) {
			const batchId = randomUUID();
			const { rejected } = await child.api.call('sync', {
				batchId,
				after: child.after,
				changes,
			});
			child.after = batchId;
			return rejected;
		},
		shared: (epoch = 0, cursor = 0) =>
			child.api.call('readShared', { childId: granted.memberId, epoch, cursor }),
	};
	return child;
}

export async function newParent(server: TestServer, account: string = randomUUID()) {
	const parent = callerAt(
		server,
		await server.visitor.call('createFamily', await server.identity(account))
	);
	const { familyId } = parent;
	async function invite(role: 'parent' | 'relative', email?: string) {
		const issued = await parent.api.call('invite', { familyId, role, email, language: 'en' });
		return { ...issued, token: tokenOf(issued.link) };
	}
	return {
		...parent,
		code: (await parent.view()).joinCode?.code ?? '',
		invite,
		renewCode: () => parent.api.call('renewCode', { familyId, language: 'en' }),
		async addRelative() {
			const { token } = await invite('relative');
			return callerAt(
				server,
				await server.visitor.call('joinAsRelative', { token, displayName: 'Grandma' })
			);
		},
		async addParent() {
			const [{ token }, identity] = [
				await invite('parent'),
				await server.identity(randomUUID()),
			];
			return callerAt(
				server,
				await server.visitor.call('joinAsParent', { ...identity, token })
			);
		},
	};
}

/** `ok`, or the reason for which the call was refused. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
	return call.then(
		() => 'ok',
		(error: Error) => error.message
	);
}
