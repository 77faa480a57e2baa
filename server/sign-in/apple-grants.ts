import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';

import type { Id } from '@/src/domain/ids';
import { oneAtATime } from '@/src/work/one-at-a-time';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { appleGrants as grants } from '../db/schema';
import { expiryAfter, hashToken } from '../sessions/tokens';
import type { AppleApi } from './apple-api';
import { RETURN_PATH } from './browser-return';
import type { Account } from './identity';

// Apple requires that deleting an account revokes its tokens. However a parent's row goes, the
// database leaves their grant without a parent, and that is what marks it for revoking.

type Grant = typeof grants.$inferSelect;
type Parts = Pick<Context, 'db' | 'now' | 'log' | 'publicUrl' | 'providers'>;

/** A code is good for five minutes, and a token until it is revoked. */
const EXCHANGE_AGAIN_MS = 30_000;
const REVOKE_AGAIN_MS = 15 * 60_000;

/** Call it for each sign-in. It also calls off the revoking of an account that has come back. */
export async function keepGrant(
	tx: Database,
	parentId: Id,
	{ provider, subject, grant }: Account,
	dueAt: Date
): Promise<void> {
	if (provider !== 'apple') return;
	const accountHash = hashToken(subject);
	await tx.update(grants).set({ parentId }).where(eq(grants.accountHash, accountHash));
	if (!grant) return;
	await tx
		.insert(grants)
		.values({ ...grant, accountHash, parentId, dueAt })
		.onConflictDoUpdate({
			target: [grants.accountHash, grants.clientId],
			set: { code: grant.code, dueAt },
		});
}

/** Plans the retry first, which also keeps other processes away without a lock held for Apple. */
function claimGrant({ db, now }: Parts): Promise<Grant | undefined> {
	const unsettled = or(isNotNull(grants.code), isNull(grants.parentId));
	return db.transaction(async (tx) => {
		const [grant] = await tx
			.select()
			.from(grants)
			.where(and(unsettled, lte(grants.dueAt, now())))
			.orderBy(grants.dueAt)
			.limit(1)
			.for('update', { skipLocked: true });
		if (!grant) return undefined;
		const dueAt = expiryAfter(now(), grant.code ? EXCHANGE_AGAIN_MS : REVOKE_AGAIN_MS);
		await tx.update(grants).set({ dueAt }).where(eq(grants.id, grant.id));
		return grant;
	});
}

async function settleGrant(parts: Parts, api: AppleApi, grant: Grant): Promise<void> {
	const { db, now, providers, publicUrl } = parts;
	const { id, clientId, code, refreshToken } = grant;
	if (code) {
		const fromBrowser = clientId === providers.apple?.clientIds[0];
		const redirectUri = fromBrowser ? publicUrl + RETURN_PATH : undefined;
		const fresh = await api.exchange(clientId, code, redirectUri);
		await db
			.update(grants)
			.set({ code: null, refreshToken: fresh, dueAt: now() })
			.where(and(eq(grants.id, id), eq(grants.code, code)));
	} else {
		if (refreshToken) await api.revoke(clientId, refreshToken);
		await db.delete(grants).where(and(eq(grants.id, id), isNull(grants.code)));
	}
}

/** Exchanges new codes and revokes what has no parent, so that no request waits for Apple. */
export function keepGrantsSettled(parts: Parts): { nudge: () => void; stop: () => Promise<void> } {
	const api = parts.providers.apple?.api;
	const enqueue = oneAtATime();
	const warn = (err: unknown): void => parts.log.warn({ err }, 'A call to Apple must wait');
	let stopped = false;

	async function pass(): Promise<void> {
		while (api && !stopped) {
			const grant = await claimGrant(parts);
			if (!grant) return;
			await settleGrant(parts, api, grant).catch(warn);
		}
	}
	const nudge = (): void => void enqueue(pass).catch(warn);
	const timer = setInterval(nudge, EXCHANGE_AGAIN_MS);

	return {
		nudge,
		stop() {
			stopped = true;
			clearInterval(timer);
			return enqueue(pass);
		},
	};
}
